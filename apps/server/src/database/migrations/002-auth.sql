create table sign_in_codes (
  email text primary key,
  code_hmac text not null,
  attempt_count integer not null,
  expires_at timestamptz not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  profile_id uuid not null references profiles on delete cascade,
  sequence_number bigint not null default nextval('record_sequence'),
  token_hash text not null unique,
  device_name text,
  last_used_at timestamptz not null,
  created_at timestamptz not null,
  unique (profile_id, id)
);

create table transfer_pins (
  profile_id uuid primary key references profiles on delete cascade,
  pin_hmac text not null,
  identity_number_hmac text not null,
  authorized_session_id uuid,
  transfers_blocked_until timestamptz,
  foreign key (profile_id, authorized_session_id) references sessions (profile_id, id)
    on delete set null (authorized_session_id)
);
