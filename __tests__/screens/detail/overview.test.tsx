import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '../../support/app';
import { renderDetail } from '../../support/detail';
import { services } from '../../support/services';

const CONTACT = {
  phoneNumber: '+33 1 99 00-12-34',
  websiteUrl: 'https://zaatar.example',
  googleMapsUrl: 'https://maps.example/zaatar',
  attributions: [{ name: 'City Guide', url: 'https://guide.example' }],
};

test.each([
  'Lebanese · Mid-priced',
  '18 Rue des Tilleuls, Paris',
  '4.7',
  'Mezze in a <b>bright</b> room.',
])('the screen shows "%s"', async (expectedText) => {
  await renderDetail({ priceLevel: 2, summary: 'Mezze in a <b>bright</b> room.' });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the header takes the name once the heading has scrolled beneath it', async () => {
  const queryTitle = () => screen.queryByTestId('detail-header-title', { hidden: true });
  await renderDetail();
  expect(queryTitle()).toBeNull();

  fireEvent.scroll(screen.getByTestId('detail-scroll'), {
    nativeEvent: { contentOffset: { y: 600 } },
  });
  expect(queryTitle()).toHaveTextContent('Maison Zaatar');
});

test.each([
  ['Call', 'button', 'tel:+33199001234'],
  ['Website', 'button', 'https://zaatar.example'],
  ['View on Google Maps', 'button', 'https://maps.example/zaatar'],
  ['Data from City Guide', 'link', 'https://guide.example'],
])('the %s %s opens %s', async (name, role, expectedUrl) => {
  await renderDetail(CONTACT);
  await pressControl(name, role);

  expect(services.links.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test('a device that cannot call shows the number', async () => {
  services.links.openUrl.mockRejectedValue(new Error('no app handles tel: URLs'));
  await renderDetail(CONTACT);
  await pressControl('Call');

  expect(screen.getByTestId('toast')).toHaveTextContent(/The number is \+33 1 99 00-12-34/);
});

test('a place without contact details has no buttons for them', async () => {
  await renderDetail();
  expect(screen.queryByRole('button', { name: /Call|Website|Google Maps/ })).toBeNull();
});
