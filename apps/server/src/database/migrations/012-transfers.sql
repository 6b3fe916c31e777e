-- What a debit needs besides its wallet transaction.
create table transfers (
  id uuid primary key,
  profile_id uuid not null,
  bank_code text not null,
  account_number text not null,
  account_name text not null,
  -- Distinguishes a repeated request from a reused id.
  request_hash text not null,
  is_paid_after_refund boolean not null default false,
  unique (profile_id, id),
  foreign key (profile_id, id) references wallet_transactions (profile_id, id)
);

-- A row is committed before each call to the partner, so a call that a crash interrupts counts as possibly accepted.
create table transfer_attempts (
  id bigint generated always as identity primary key,
  profile_id uuid not null,
  transfer_id uuid not null,
  started_at timestamptz not null,
  is_rejected boolean not null default false,
  foreign key (profile_id, transfer_id) references transfers (profile_id, id)
);
create index transfer_attempts_transfer on transfer_attempts (profile_id, transfer_id);
