/** Two matches already make a row ambiguous; the limit keeps a file of identical names linear in time. */
const MAX_GROUP_SIZE = 20;

export interface KnownCustomer {
  id: string;
  name: string;
  tax_id: string;
}

/** Names are compared without case, and with any run of spaces as one. */
export function getNameKey(name: string): string {
  return name.normalize().toLowerCase().replace(/\s+/g, ' ');
}

/** Tax IDs are compared without case, spaces or punctuation. A placeholder such as "n/a" or "0" has an empty key. */
export function getTaxIdKey(taxId: string): string {
  return /[1-9]/.test(taxId) ? taxId.toUpperCase().replace(/[^\p{L}\p{N}]/gu, '') : '';
}

/** Null stands for any name or any tax ID. */
type GroupKey = [nameKey: string | null, taxIdKey: string | null];

/** Finds the customers that a row of the file can mean. */
export class CustomerIndex {
  private readonly groups = new Map<string, KnownCustomer[]>();

  /** Call it again after setting the `tax_id` of a customer that had none. */
  addCustomer(customer: KnownCustomer): void {
    const nameKey = getNameKey(customer.name);
    const taxIdKey = getTaxIdKey(customer.tax_id);
    this.addToGroup([nameKey, taxIdKey], customer);
    this.addToGroup([nameKey, null], customer);
    this.addToGroup([null, taxIdKey], customer);
  }

  /** Matches by tax ID and name, else by tax ID, else by name. Two different tax IDs never match. */
  findCustomers({ name, tax_id }: Omit<KnownCustomer, 'id'>): KnownCustomer[] {
    const nameKey = getNameKey(name);
    const taxIdKey = getTaxIdKey(tax_id);
    if (!taxIdKey) return this.getGroup([nameKey, null]);
    const groups = [
      this.getGroup([nameKey, taxIdKey]),
      this.getGroup([null, taxIdKey]),
      this.getGroup([nameKey, '']).filter((customer) => !getTaxIdKey(customer.tax_id)),
    ];
    return groups.find((group) => group.length > 0) ?? [];
  }

  private getGroup(key: GroupKey): KnownCustomer[] {
    return this.groups.get(JSON.stringify(key)) ?? [];
  }

  private addToGroup(key: GroupKey, customer: KnownCustomer): void {
    const group = this.getGroup(key);
    if (group.length === MAX_GROUP_SIZE || group.includes(customer)) return;
    this.groups.set(JSON.stringify(key), [...group, customer]);
  }
}
