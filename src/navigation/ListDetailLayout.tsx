import { useIsFocused } from '@react-navigation/native';
import { clsx } from 'clsx';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';
import { MessageView } from '@/components/common/MessageView';
import { ActionEditorScreen } from '@/features/actions/screens/ActionEditorScreen';
import { useServices } from '@/hooks/useAppContext';
import { DetailPaneContext, type LeaveGuard } from '@/hooks/useDetailPane';
import { useTranslator } from '@/hooks/useLanguage';
import { useIsWide } from '@/hooks/useLayout';
import { DetailSelectionContext, type DetailRoute } from '@/hooks/useOpenContent';
import { ContentScreen } from './ContentScreen';
import { Pane } from './Pane';

export function renderListDetailLayout({ children }: PropsWithChildren): ReactElement {
  return <ListDetailLayout>{children}</ListDetailLayout>;
}

/**
 * Shows a list screen beside a detail pane in a wide window. If the window narrows while an entry
 * is selected, the pane covers the list; both stay mounted, so selection and unsaved text survive.
 */
function ListDetailLayout({ children }: PropsWithChildren): ReactNode {
  const { device } = useServices();
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const [route, setRoute] = useState<DetailRoute | null>(null);
  const leaveGuard = useRef<LeaveGuard>(null);
  const isListCovered = !isWide && route !== null;

  const selectRoute = useCallback(
    async (nextRoute: DetailRoute | null) => {
      if (!shallow(nextRoute, route) && (!leaveGuard.current || (await leaveGuard.current()))) {
        setRoute(nextRoute);
      }
    },
    [route],
  );
  const selection = useMemo(
    () => (isWide ? { selectedId: route?.contentId, selectRoute } : null),
    [isWide, route, selectRoute],
  );
  const pane = useMemo(
    () => ({ isBesideList: isWide, leaveGuard, closePane: () => selectRoute(null) }),
    [isWide, selectRoute],
  );

  useEffect(() => {
    if (isFocused && isListCovered) {
      return device.subscribeToBackPresses(pane.closePane);
    }
  }, [device, isFocused, isListCovered, pane]);

  return (
    <View className="flex-1 flex-row">
      <Pane
        className={clsx(
          isWide ? 'w-[38%] min-w-80 border-r border-border' : 'flex-1',
          isListCovered && 'hidden',
        )}
      >
        <DetailSelectionContext value={selection}>{children}</DetailSelectionContext>
      </Pane>
      {(isWide || route) && (
        <Pane className="flex-1 bg-page">
          <DetailPaneContext value={pane}>
            <DetailScreen key={route?.contentId} route={route} onSelect={selectRoute} />
          </DetailPaneContext>
        </Pane>
      )}
    </View>
  );
}

interface DetailScreenProps {
  route: DetailRoute | null;
  onSelect: (route: DetailRoute) => void;
}

function DetailScreen({ route, onSelect }: DetailScreenProps): ReactNode {
  const t = useTranslator();
  switch (route?.name) {
    case 'Content':
      return (
        <ContentScreen
          contentId={route.contentId}
          onReplace={contentId => onSelect({ name: 'Content', contentId })}
        />
      );
    case 'ActionEditor':
      // Its link to the advice replaces the editor, so that a second editor cannot be opened above it.
      return (
        <DetailSelectionContext value={{ selectRoute: onSelect }}>
          <ActionEditorScreen contentId={route.contentId} />
        </DetailSelectionContext>
      );
    default:
      return (
        <MessageView
          icon="reader-outline"
          title={t('common.noSelection')}
          message={t('common.noSelectionDetail')}
        />
      );
  }
}
