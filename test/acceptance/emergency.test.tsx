import { screen } from '@testing-library/react-native';
import { library } from '../fixtures/content';
import { launchApp } from '../support/renderApp';

test.each(library.emergencies)(
  'check 5: $id shows the banner and no add or tick control',
  async ({ id }) => {
    await launchApp({ url: `app://item/${id}` });

    expect(screen.getByText('Contact local emergency services first')).toBeVisible();
    expect(screen.queryByRole('checkbox')).toBeNull();
    expect(screen.queryByLabelText(/^(Add|Mark|Done)/)).toBeNull();
  },
);
