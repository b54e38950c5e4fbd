import { formatTimestamp } from '@pourpace/shared/rules/time';
import {
  buildAssignedLoad,
  buildLoad,
  buildTruck,
  DATE,
  getTimeOnDate,
} from '../../../packages/shared/test/support/dispatch-records.ts';
import {
  buildBoardLayout,
  getDefaultFocusTime,
  HOUR_WIDTH,
  LABEL_WIDTH,
  LANE_HEIGHT,
  listHourStarts,
} from '../src/components/board/board-layout';
import { findDropTarget, listBookings } from '../src/components/board/drop-target';

const truck = buildTruck('A');

function buildLayout({ loads = [], trucks = [truck], date = DATE, timezone = 'UTC', plantId }) {
  return buildBoardLayout({ date, trucks, loads }, timezone, plantId);
}

function listLaneIds(rows) {
  return rows.flatMap((row) => row.lanes).map((lane) => lane.map((block) => block.load.id));
}

function getHourPosition(hours) {
  return LABEL_WIDTH + hours * HOUR_WIDTH;
}

describe('a block', () => {
  it('spans its window, with a lead line from its loading time', () => {
    const { unassignedRows } = buildLayout({ loads: [buildLoad('09:00')] });

    expect(unassignedRows[0].lanes[0]).toMatchObject([
      { leadLeft: getHourPosition(8.5), left: getHourPosition(9), right: getHourPosition(11) },
    ]);
  });

  it('gets its own lane where it would cover another', () => {
    const { unassignedRows } = buildLayout({ loads: ['09:00', '09:20', '11:00'].map((time) => buildLoad(time)) });

    expect(listLaneIds(unassignedRows)).toEqual([['09:00', '11:00'], ['09:20']]);
  });

  it("shares the lane of the truck's delivered load, whose window it overlaps", () => {
    const loads = [buildAssignedLoad('09:00', truck, { state: 'delivered' }), buildAssignedLoad('10:15', truck)];

    expect(listLaneIds(buildLayout({ loads }).truckRows)).toEqual([['09:00', '10:15']]);
  });
});

describe('a load that crosses midnight', () => {
  const loads = [buildLoad('23:30')];

  it('extends the timeline of its own day', () => {
    expect(buildLayout({ loads }).hourCount).toBe(26);
  });

  it('starts at the left edge of the next day', () => {
    const { unassignedRows } = buildLayout({ loads, date: '2027-03-02' });

    expect(unassignedRows[0].lanes[0]).toMatchObject([{ left: getHourPosition(0), right: getHourPosition(1.5) }]);
  });
});

it.each([
  ['2027-03-28', 23, ['00', '02', '03']],
  ['2027-10-31', 25, ['00', '01', '01']],
])('the daylight-saving day %s has %i hours', (date, expectedCount, expectedFirstHours) => {
  const timezone = 'Europe/London';
  const { dayStart, hourCount } = buildLayout({ date, timezone });

  const hours = listHourStarts(dayStart, hourCount).map((hourStart) => formatTimestamp(hourStart, timezone, 'HH'));

  expect([hours.length, hours.slice(0, 3)]).toEqual([expectedCount, expectedFirstHours]);
});

describe("a plant's board", () => {
  it('has its own trucks, those without a home plant, and those that carry its loads', () => {
    const borrowedTruck = buildTruck('borrowed', { plant_id: 'south' });
    const trucks = [
      truck,
      borrowedTruck,
      buildTruck('no home', { plant_id: null }),
      buildTruck('away', { plant_id: 'south' }),
    ];

    const { truckRows } = buildLayout({ trucks, loads: [buildAssignedLoad('09:00', borrowedTruck)], plantId: 'north' });

    expect(truckRows.map((row) => row.id)).toEqual(['A', 'borrowed', 'no home']);
  });

  it("shows another plant's load only where it occupies one of those trucks", () => {
    const loads = [buildAssignedLoad('09:00', truck, { plant_id: 'south' }), buildLoad('10:00', { plant_id: 'south' })];

    const { unassignedRows, truckRows } = buildLayout({ loads, plantId: 'north' });

    expect(listLaneIds([...unassignedRows, ...truckRows])).toEqual([[], ['09:00']]);
  });
});

describe('findDropTarget', () => {
  /** The target in the first visible truck lane. */
  function findFirstTarget(load, layout, scrollOffset = 0) {
    const unassigned = { rows: layout.unassignedRows, top: 0, height: LANE_HEIGHT };
    const trucks = { rows: layout.truckRows, top: LANE_HEIGHT, getScrollOffset: () => scrollOffset };
    return findDropTarget(load, 1.5 * LANE_HEIGHT, { unassigned, trucks }, listBookings(layout.allLoads));
  }

  it('accounts for the scroll offset of the truck list', () => {
    const layout = buildLayout({ trucks: ['A', 'B', 'C'].map((plate) => buildTruck(plate)) });

    expect(findFirstTarget(buildLoad('09:00'), layout, 2 * LANE_HEIGHT).truck.plate).toBe('C');
  });

  it("finds no target in the load's own row", () => {
    const load = buildAssignedLoad('09:00', truck);

    expect(findFirstTarget(load, buildLayout({ loads: [load] }))).toBeNull();
  });

  it.each([
    ['active', 'truck_conflict'],
    ['delivered', undefined],
  ])('over a load in state %s reports %s', (state, expectedCode) => {
    const layout = buildLayout({ loads: [buildAssignedLoad('09:00', truck, { state })] });

    expect(findFirstTarget(buildLoad('10:00'), layout).error?.code).toBe(expectedCode);
  });
});

describe('a board with loads at 09:00 and 13:00', () => {
  const layout = buildLayout({ loads: [buildLoad('09:00'), buildLoad('13:00')] });

  it.each([
    ['05:00', '09:00'],
    ['11:30', '11:30'],
    ['20:00', '13:00'],
  ])('that is opened at %s focuses on %s', (currentTime, expectedTime) => {
    expect(getDefaultFocusTime(layout, getTimeOnDate(currentTime))).toBe(getTimeOnDate(expectedTime));
  });

  it('focuses on its first load once the day has ended', () => {
    expect(getDefaultFocusTime(layout, layout.dayEnd)).toBe(getTimeOnDate('09:00'));
  });
});
