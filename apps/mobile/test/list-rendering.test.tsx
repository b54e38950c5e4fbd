import { screen } from '@testing-library/react-native';
import { StyleSheet, View } from 'react-native';
import { getBody } from '../../api/test/support/api-client.ts';
import { createCompanyFixture } from '../../api/test/support/company-fixture.ts';
import { postMessage } from '../../api/test/support/message-builders.ts';
import { createAssignedLoad, createConfirmedOrder } from '../../api/test/support/order-builders.ts';
import { AppText } from '../src/components/ui/AppText';
import { openMenuItem, pressButton } from './support/actions';
import { api } from './support/api';
import { createPhone } from './support/phone';

jest.mock('../src/components/ui/AppText', () => {
  const actualModule = jest.requireActual('../src/components/ui/AppText');
  return { ...actualModule, AppText: jest.fn(actualModule.AppText) };
});

/** One page, and ten pages. */
const ROW_COUNTS = [50, 500];
const VIEWPORT_HEIGHT = 900;
const ROW_HEIGHT = 100;
const MAX_MOUNTED_ROW_COUNT = 15;
const ROW_TEXT_PATTERN = /^Row \d+$/;

// Jest has no layout, so every row would fit in the viewport. A list's rows are its absolutely positioned views.
beforeEach(() => {
  jest.spyOn(View.prototype, 'measureLayout').mockImplementation(function measureView(_ancestor, onSuccess) {
    const isRow = StyleSheet.flatten(this.props.style)?.position === 'absolute';
    onSuccess(0, 0, 400, isRow ? ROW_HEIGHT : VIEWPORT_HEIGHT);
  });
});

/** Copies of `record` whose `textField` is "Row 0", "Row 1" and so on. */
function buildRows(record, textField, rowCount) {
  return Array.from({ length: rowCount }, (_, index) => ({
    ...record,
    id: `id ${index}`,
    [textField]: `Row ${index}`,
  }));
}

function listRenderedRows() {
  const texts = AppText.mock.calls.map(([{ children }]) => children);
  return [...new Set(texts.filter((text) => ROW_TEXT_PATTERN.test(text)))];
}

function serveOrders({ network }, items) {
  network.replaceResponses(/^GET \/orders\?/, 200, { items, next_cursor: null });
}

async function openOrderList(rowCount) {
  const fixture = await createCompanyFixture(api);
  const orders = buildRows((await createConfirmedOrder(fixture)).order, 'site_name', rowCount);
  const phone = await createPhone(fixture.dispatcher);
  serveOrders(phone, orders);
  await phone.openApp();
  await openMenuItem('Orders');
  // The list mounts the rows below the viewport in a later frame.
  await screen.findByText(`Row ${MAX_MOUNTED_ROW_COUNT - 1}`);
  return { fixture, phone, orders };
}

async function openThread(rowCount) {
  const fixture = await createCompanyFixture(api);
  const { order_id } = await createAssignedLoad(fixture);
  const items = buildRows(await getBody(postMessage(fixture.dispatcher, order_id, 'Hello')), 'body', rowCount);
  const phone = await createPhone(fixture.driver);
  phone.network.replaceResponses(/^GET .*\/messages/, 200, { items, next_cursor: null });
  await phone.openApp();
  await pressButton(/^Chat/);
  await screen.findByText('Row 0');
  return { fixture, phone, order_id };
}

describe.each(ROW_COUNTS)('a list of %i orders', (rowCount) => {
  it('mounts only the rows near the viewport', async () => {
    await openOrderList(rowCount);

    expect(screen.getAllByText(ROW_TEXT_PATTERN).length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
  });

  it('re-renders only the row whose order an event changed', async () => {
    const { fixture, phone, orders } = await openOrderList(rowCount);
    serveOrders(phone, orders.with(2, { ...orders[2], customer_name: 'Renamed Builders' }));
    AppText.mockClear();

    // Confirming any order emits dispatch:update.
    await createConfirmedOrder(fixture);
    await screen.findByText('Renamed Builders');

    expect(listRenderedRows()).toEqual(['Row 2']);
  });
});

describe.each(ROW_COUNTS)('a thread of %i messages', (rowCount) => {
  it('mounts only the rows near the viewport', async () => {
    await openThread(rowCount);

    expect(screen.getAllByText(ROW_TEXT_PATTERN).length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
  });

  it('re-renders only rows near the viewport for a new message', async () => {
    const { fixture, phone, order_id } = await openThread(rowCount);
    // A refetch would replace the new message with the served list, which lacks it.
    phone.network.dropResponses(/^GET .*\/messages/);
    AppText.mockClear();

    await postMessage(fixture.dispatcher, order_id, 'Use gate B');
    await screen.findByText('Use gate B');

    expect(listRenderedRows().length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
  });
});
