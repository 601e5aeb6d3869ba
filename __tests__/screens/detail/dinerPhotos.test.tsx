import { screen } from '@testing-library/react-native';

import { pressControl } from '../../support/app';
import { renderDetail } from '../../support/detail';
import { DINER_PHOTOS } from '../../support/visit';

test("a diner's photo opens in the viewer, with its kind and date", async () => {
  await renderDetail({ dinerPhotos: DINER_PHOTOS });
  await pressControl(/View the certificate/);

  expect(screen.getByText(/^Certificate, added by a diner on Jan \d, 2027/)).toBeOnTheScreen();
});

test("a place without diners' photos has no heading for them", async () => {
  await renderDetail();
  expect(screen.queryByText('Menus and certificates')).toBeNull();
});
