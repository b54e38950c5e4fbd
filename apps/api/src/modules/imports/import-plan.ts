import { randomUUID } from 'node:crypto';
import type { ImportedCustomer, ImportError, ImportItem } from '@pourpace/shared/schemas/imports';
import { CustomerIndex, getNameKey, getTaxIdKey, type KnownCustomer } from './customer-index.ts';
import type { ValidRow } from './row-validation.ts';

export type StoredCustomer = KnownCustomer & { site_names: string[] };
export type NewCustomer = Omit<ImportedCustomer, 'site'> & { id: string };
export type NewSite = NonNullable<ImportedCustomer['site']> & { customer_id: string };

function getSiteKey(customerId: string, siteName: string): string {
  return customerId + getNameKey(siteName);
}

/** The records that a file adds to the stored ones, collected row by row. */
export class ImportPlan {
  readonly items: ImportItem[] = [];
  readonly errors: ImportError[] = [];
  readonly newCustomersById = new Map<string, NewCustomer>();
  readonly newSites: NewSite[] = [];
  private readonly customerIndex = new CustomerIndex();
  private readonly siteKeys = new Set<string>();

  constructor(storedCustomers: StoredCustomer[]) {
    for (const customer of storedCustomers) {
      this.customerIndex.addCustomer(customer);
      for (const siteName of customer.site_names) this.siteKeys.add(getSiteKey(customer.id, siteName));
    }
  }

  addRow({ rowNumber, customer: { site, ...details } }: ValidRow): void {
    const matches = this.customerIndex.findCustomers(details);
    const isNewSite = site !== null && !matches.some(({ id }) => this.siteKeys.has(getSiteKey(id, site.name)));
    if (isNewSite && matches.length > 1) {
      const message = `name: ${matches.length} customers match the row, so the owner of its site is ambiguous`;
      this.errors.push({ row: rowNumber, field: 'name', reason: 'customer_ambiguous', message });
      return;
    }

    const [match] = matches;
    const isStored = match !== undefined && !this.newCustomersById.has(match.id);
    const customerId = match?.id ?? randomUUID();
    if (!isStored) this.mergeNewCustomer({ ...details, id: customerId });
    if (isNewSite) this.addNewSite({ ...site, customer_id: customerId });
    const matched_name = isStored ? match.name : null;
    this.items.push({ ...details, site, adds_customer: !match, adds_site: isNewSite, matched_name });
  }

  /** A customer with several rows takes each detail from the first row that has it. */
  private mergeNewCustomer(details: NewCustomer): void {
    const customer = this.newCustomersById.get(details.id) ?? details;
    if (!getTaxIdKey(customer.tax_id)) customer.tax_id = details.tax_id || customer.tax_id;
    customer.phone ||= details.phone;
    customer.email ||= details.email;
    this.newCustomersById.set(customer.id, customer);
    this.customerIndex.addCustomer(customer);
  }

  private addNewSite(site: NewSite): void {
    this.newSites.push(site);
    this.siteKeys.add(getSiteKey(site.customer_id, site.name));
  }
}
