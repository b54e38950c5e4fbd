import type { Generated } from 'kysely';

/** The columns of a table whose rows belong to one company. */
export interface CompanyTable {
  id: Generated<string>;
  company_id: string;
}

/** The columns for the fields of a request type. A field that the request may omit has a database default. */
export type InputColumns<Input> = {
  [Field in keyof Input]-?: undefined extends Input[Field] ? Generated<Exclude<Input[Field], undefined>> : Input[Field];
};
