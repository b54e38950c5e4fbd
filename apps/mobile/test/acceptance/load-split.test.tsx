import { screen } from '@testing-library/react-native';
import { createCompanyFixture } from '../../../api/test/support/company-fixture.ts';
import { enterText, pressButton } from '../support/actions';
import { api } from '../support/api';
import { enterNewOrder } from '../support/orders';

it('acceptance check 2: a confirmed order of 19 m³ is three loads of 8, 8 and 3, spaced by the pour rate', async () => {
  await enterNewOrder(await createCompanyFixture(api));
  await enterText('Pour rate', '16');
  await pressButton('Confirm');

  await pressButton('Board');

  const blocks = await screen.findAllByLabelText(/^Harbor Tower, .*, To assign$/);
  expect(blocks.map((block) => block.props.accessibilityLabel).sort()).toEqual([
    'Harbor Tower, 09:00, 8.00 m³, To assign',
    'Harbor Tower, 09:30, 8.00 m³, To assign',
    'Harbor Tower, 10:00, 3.00 m³, To assign',
  ]);
});
