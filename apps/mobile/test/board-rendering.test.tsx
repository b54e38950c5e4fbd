import { addMinutes } from '@pourpace/shared/rules/time';
import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  buildAssignedLoad,
  buildLoad,
  buildTruck,
  DATE,
  getTimeOnDate,
} from '../../../packages/shared/test/support/dispatch-records.ts';
import { createCompanyFixture } from '../../api/test/support/company-fixture.ts';
import { createPlannedLoad } from '../../api/test/support/order-builders.ts';
import { LANE_HEIGHT } from '../src/components/board/board-layout';
import { LoadBlock } from '../src/components/board/LoadBlock';
import { api } from './support/api';
import { createPhone } from './support/phone';

jest.mock('../src/components/board/LoadBlock', () => {
  const actualModule = jest.requireActual('../src/components/board/LoadBlock');
  return { ...actualModule, LoadBlock: jest.fn(actualModule.LoadBlock) };
});

const TRUCK_COUNT = 150;
const LOAD_COUNT = 549;
const VISIBLE_ROW_COUNT = Math.ceil(Dimensions.get('window').height / LANE_HEIGHT);

const trucks = Array.from({ length: TRUCK_COUNT }, (_, index) => buildTruck(`MX-${index}`));
/** In rounds of two hours, each of which gives every truck one load. */
const assignedLoads = Array.from({ length: LOAD_COUNT }, (_, index) => {
  const scheduled_at = addMinutes(getTimeOnDate('07:00'), Math.floor(index / TRUCK_COUNT) * 120);
  return buildAssignedLoad(`load ${index}`, trucks[index % TRUCK_COUNT], { scheduled_at });
});

function serveBoard({ network }, loads) {
  network.replaceResponses(/^GET \/dispatch\/board/, 200, { date: DATE, trucks, loads });
}

async function openLargeBoard(loads) {
  const fixture = await createCompanyFixture(api);
  const phone = await createPhone(fixture.dispatcher);
  serveBoard(phone, loads);
  await phone.openApp();
  await screen.findByText('MX-0');
  return { fixture, phone };
}

it('mounts only the visible rows of 150 trucks', async () => {
  await openLargeBoard(assignedLoads);

  expect(screen.getAllByText(/^MX-/).length).toBeLessThanOrEqual(VISIBLE_ROW_COUNT);
});

it('mounts only the visible lanes of 549 overlapping unassigned loads', async () => {
  await openLargeBoard(Array.from({ length: LOAD_COUNT }, (_, index) => buildLoad('09:00', { id: `load ${index}` })));

  expect(screen.getAllByText('Harbor Tower').length).toBeLessThanOrEqual(VISIBLE_ROW_COUNT);
});

it('re-renders only the row whose load an event changed', async () => {
  const { fixture, phone } = await openLargeBoard(assignedLoads);
  serveBoard(phone, assignedLoads.with(2, { ...assignedLoads[2], state: 'delivered' }));
  LoadBlock.mockClear();

  // Confirming any order emits dispatch:update.
  await createPlannedLoad(fixture);
  await screen.findByText('Delivered');

  const renderedPlates = LoadBlock.mock.calls.map(([{ block }]) => block.load.truck_plate);
  expect([...new Set(renderedPlates)]).toEqual(['MX-2']);
});
