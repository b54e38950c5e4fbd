import { randomUUID } from 'node:crypto';
import { groupRecords } from '@pourpace/shared/rules/group-records';
import { addDays, addMinutes, getDayStart, getLocalDate } from '@pourpace/shared/rules/time';
import type { Company } from '@pourpace/shared/schemas/company';
import type { Sample } from '@pourpace/shared/schemas/samples';
import type { Specimen } from '@pourpace/shared/schemas/specimens';
import type { TestStandard } from '@pourpace/shared/schemas/test-standards';
import { getBody, type ApiClient } from '../../../apps/api/test/support/api-client.ts';
import { DEV_LOGINS } from './dev-logins.ts';
import { fetchItems, signInDevUser, type DevServer } from './dev-server.ts';

const LAST_AGE_DAYS = 28;
const PREFERRED_MIX_CODE = 'C30/37';
const PREFERRED_CUSTOMER_NAME = 'Harbor Builders';
/** Among the sampled orders, oldest first. */
const NON_CONFORMING_ORDER_INDEX = 8;
/** Last-age strength as a fraction of the target. */
const TARGET_RATIOS = { conforming: 1.17, nonConforming: 0.88 };
const SEVEN_DAY_STRENGTH_RATIO = 0.66;

interface DeliveredLoad {
  id: string;
  order_id: string;
  scheduled_at: string;
  mix_code: string;
  slump_mm: number;
  customer_name: string;
}

interface PlannedResult {
  specimen: Specimen;
  strengthMpa: number;
}

/** A repeatable, irregular value from -1 to 1. */
function getVariation(index: number): number {
  return (Math.sin(index * 2.3) + Math.sin(index * 0.9)) / 2;
}

function listDeliveredLoads({ context }: DevServer, company: Company): Promise<DeliveredLoad[]> {
  return context.db
    .selectFrom('loads')
    .innerJoin('orders', 'orders.id', 'loads.order_id')
    .innerJoin('customers', 'customers.id', 'orders.customer_id')
    .innerJoin('mix_designs', 'mix_designs.id', 'orders.mix_id')
    .select(['loads.id', 'order_id', 'scheduled_at', 'code as mix_code', 'slump_mm', 'customers.name as customer_name'])
    .where('loads.company_id', '=', company.id)
    .where('loads.state', '=', 'delivered')
    .orderBy('scheduled_at')
    .orderBy('ticket_no')
    .execute();
}

/**
 * One order per day, chosen so that one mix has a full chart and the test customer has certificates.
 * Only the orders that are old enough for last-age results have more than one sample.
 */
function selectSampledLoads(loads: DeliveredLoad[], timezone: string, today: string): DeliveredLoad[] {
  const days = groupRecords(loads, (load) => getLocalDate(load.scheduled_at, timezone));
  return days.flatMap(({ key: date, items }, dayIndex) => {
    const preferredLoad = items.find((load) =>
      dayIndex % 3 === 0 ? load.customer_name === PREFERRED_CUSTOMER_NAME : load.mix_code === PREFERRED_MIX_CODE,
    );
    const orderLoads = items.filter((load) => load.order_id === (preferredLoad ?? items[0])?.order_id);
    return orderLoads.slice(0, addDays(date, LAST_AGE_DAYS) <= today ? 2 : 1);
  });
}

async function postSamples(server: DevServer, technician: ApiClient, loads: DeliveredLoad[]): Promise<Sample[]> {
  const standards = await fetchItems<TestStandard>(technician, '/test-standards');
  const samples: Sample[] = [];
  for (const [index, load] of loads.entries()) {
    const taken_at = addMinutes(load.scheduled_at, 15);
    server.clock.setNow(taken_at);
    const input = {
      id: randomUUID(),
      load_id: load.id,
      standard_id: standards.find((standard) => standard.specimen === 'cylinder')?.id,
      taken_at,
      slump_mm: load.slump_mm + 5 * Math.round(3 * getVariation(index)),
      air_pct: (2 + 0.6 * getVariation(index + 1)).toFixed(1),
      temp_c: (16 + 3 * getVariation(index + 2)).toFixed(1),
      specimen_count: 3,
    };
    samples.push(await getBody(technician.post('/samples', input)));
  }
  return samples;
}

/** A result for every specimen, by due date and then by age. */
function planResults(samples: Sample[]): PlannedResult[] {
  const nonConformingOrderId = [...new Set(samples.map((sample) => sample.order_id))][NON_CONFORMING_ORDER_INDEX];
  const results = samples.flatMap(({ order_id, target_strength_mpa, specimens }, sampleIndex) => {
    const targetRatio = order_id === nonConformingOrderId ? TARGET_RATIOS.nonConforming : TARGET_RATIOS.conforming;
    const lastAgeStrength = Number(target_strength_mpa) * targetRatio * (1 + 0.08 * getVariation(sampleIndex));
    return specimens.map((specimen, index) => {
      const ageRatio = specimen.age_days < LAST_AGE_DAYS ? SEVEN_DAY_STRENGTH_RATIO : 1;
      return { specimen, strengthMpa: lastAgeStrength * ageRatio + 0.8 * getVariation(sampleIndex + index) };
    });
  });
  return results.sort(
    ({ specimen: a }, { specimen: b }) => a.due_on.localeCompare(b.due_on) || a.age_days - b.age_days,
  );
}

/** Leaves the specimens of the latest due date untested, and one from before it, which is overdue. */
function selectPastResults(results: PlannedResult[], today: string): PlannedResult[] {
  const latestDueDate = results.findLast(({ specimen }) => specimen.due_on <= today)?.specimen.due_on ?? today;
  return results.filter(({ specimen }) => specimen.due_on < latestDueDate).slice(0, -1);
}

async function putResults(
  server: DevServer,
  technician: ApiClient,
  results: PlannedResult[],
  timezone: string,
): Promise<void> {
  for (const [index, { specimen, strengthMpa }] of results.entries()) {
    const { id, due_on, area_mm2 } = specimen;
    server.clock.setNow(addMinutes(getDayStart(due_on, timezone), 9 * 60 + index));
    const load_kn = ((strengthMpa * Number(area_mm2)) / 1000).toFixed(1);
    await getBody(technician.put(`/specimens/${id}/result`, { load_kn, area_mm2 }));
  }
}

/** Samples the seeded history and enters each result on its due date, so that the server issues the certificates. */
export async function seedQuality(server: DevServer): Promise<void> {
  const technician = await signInDevUser(server, DEV_LOGINS.quality.email);
  const { company } = await getBody<{ company: Company }>(technician.get('/me'));
  const { timezone } = company;
  const today = getLocalDate(server.clock.getNow(), timezone);

  const loads = selectSampledLoads(await listDeliveredLoads(server, company), timezone, today);
  const samples = await postSamples(server, technician, loads);
  await putResults(server, technician, selectPastResults(planResults(samples), today), timezone);
  server.clock.setNow(null);
}
