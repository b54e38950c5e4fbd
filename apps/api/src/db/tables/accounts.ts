import type { AccountCodePurpose } from '@pourpace/shared/schemas/auth';
import type { CompanyInput } from '@pourpace/shared/schemas/company';
import type { Role } from '@pourpace/shared/schemas/users';
import type { Generated } from 'kysely';
import type { InputColumns } from './common.ts';

interface CompaniesTable extends InputColumns<CompanyInput> {
  id: Generated<string>;
  workflow_version: Generated<number>;
  created_at: string;
}

interface UsersTable {
  id: Generated<string>;
  company_id: string | null;
  email: string;
  name: string;
  role: Role;
  customer_id: string | null;
  active: Generated<boolean>;
  password_hash: string | null;
  auth_subject: string | null;
  push_token: string | null;
  token_version: Generated<number>;
  joined_at: string | null;
}

interface RefreshTokensTable {
  token_hash: string;
  user_id: string;
  session_id: string;
  parent_hash: string | null;
  expires_at: string;
}

interface AccountCodesTable {
  code_hash: string;
  user_id: string;
  purpose: AccountCodePurpose;
  expires_at: string;
}

export interface SsoRequestsTable {
  state_hash: string;
  domain: string;
  provider_code_verifier: string;
  app_code_challenge: string;
  app_redirect_uri: string;
  expires_at: string;
}

interface SsoCodesTable {
  code_hash: string;
  app_code_challenge: string;
  email: string;
  subject: string;
  expires_at: string;
}

export interface AccountTables {
  companies: CompaniesTable;
  users: UsersTable;
  refresh_tokens: RefreshTokensTable;
  account_codes: AccountCodesTable;
  sso_requests: SsoRequestsTable;
  sso_codes: SsoCodesTable;
}
