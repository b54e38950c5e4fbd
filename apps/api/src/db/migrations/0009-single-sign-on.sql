-- A sign-on whose user is at the identity provider.
create table sso_requests (
  state_hash text primary key,
  domain text not null,
  provider_code_verifier text not null,
  app_code_challenge text not null,
  app_redirect_uri text not null,
  expires_at timestamptz(3) not null
);
create index on sso_requests (expires_at);

-- A verified identity that the app has not yet exchanged for tokens.
create table sso_codes (
  code_hash text primary key,
  app_code_challenge text not null,
  email text not null,
  subject text not null,
  expires_at timestamptz(3) not null
);
