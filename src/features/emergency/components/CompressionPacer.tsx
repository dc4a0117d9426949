import { useIsFocused } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Footer } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { COMPRESSIONS_PER_CYCLE, COMPRESSIONS_PER_MINUTE, getPacerBeat } from '@/domain/pacer';
import { useServices } from '@/hooks/useAppContext';
import { useTranslator } from '@/hooks/useLanguage';
import { useIsCompact } from '@/hooks/useLayout';

/** Vibrates, changes colour and counts to 30 at the rate of chest compressions. */
export function CompressionPacer(): ReactNode {
  const t = useTranslator();
  const { clock, device } = useServices();
  const isFocused = useIsFocused();
  const isCompact = useIsCompact();
  const [isRunning, setIsRunning] = useState(false);
  const [beatIndex, setBeatIndex] = useState(0);

  useEffect(() => {
    if (!isRunning || !isFocused) {
      return;
    }
    const startMs = clock.getCurrentTime().getTime();
    let timer: ReturnType<typeof setTimeout>;
    function emitBeat(): void {
      const beat = getPacerBeat(clock.getCurrentTime().getTime() - startMs);
      device.triggerHaptic();
      setBeatIndex(beat.index);
      timer = setTimeout(emitBeat, beat.nextDelayMs);
    }
    emitBeat();
    return () => clearTimeout(timer);
  }, [clock, device, isFocused, isRunning]);

  const isFilled = isRunning && beatIndex % 2 === 0;
  return (
    <Footer>
      <View
        aria-hidden
        className={clsx(
          'h-14 w-14 items-center justify-center rounded-card border-4 border-emergency',
          isFilled && 'bg-emergency',
        )}
      >
        {isRunning ? (
          <Text
            variant="hero"
            weight="bold"
            color={isFilled ? 'on-emergency' : 'danger'}
            maxFontSizeMultiplier={1}
          >
            {(beatIndex % COMPRESSIONS_PER_CYCLE) + 1}
          </Text>
        ) : (
          <Icon name="pulse" color="danger" size={28} />
        )}
      </View>
      {!isCompact && (
        <Text variant="caption" color="secondary" className="flex-1">
          {t('emergency.pacerDetail', { rate: COMPRESSIONS_PER_MINUTE })}
        </Text>
      )}
      <Button
        label={t(isRunning ? 'emergency.stopPacer' : 'emergency.startPacer')}
        variant={isRunning ? 'neutral' : 'danger'}
        className={clsx(isCompact && 'flex-1')}
        onPress={() => setIsRunning(!isRunning)}
      />
    </Footer>
  );
}
