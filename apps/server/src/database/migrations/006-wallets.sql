-- These tables do not reference profiles: anti-money-laundering law requires them to outlive a deleted profile.

create type wallet_status as enum ('pending', 'active', 'frozen', 'rejected', 'closed');

create table wallets (
  id uuid primary key default gen_random_uuid(),
  profile_id uuid not null unique,
  holder_name text not null,
  status wallet_status not null,
  balance_kobo bigint not null default 0 check (balance_kobo >= 0),
  partner_customer_id text not null unique,
  partner_account_id text,
  account_number text,
  account_name text,
  bank_name text,
  rejection_reason text,
  kyc_submitted_at timestamptz not null
);

-- The partner can reissue the number of a closed account.
create unique index wallets_account_number on wallets (account_number) where status <> 'closed';

create type transaction_direction as enum ('credit', 'debit');
create type transaction_status as enum ('pending', 'success', 'failed', 'reversed');
create type credit_type as enum ('unassigned', 'other_income', 'owner_contribution', 'loan_or_gift', 'already_recorded');

create table wallet_transactions (
  id uuid primary key default gen_random_uuid(),
  profile_id uuid not null references wallets (profile_id),
  sequence_number bigint not null default nextval('record_sequence'),
  direction transaction_direction not null,
  status transaction_status not null,
  amount_kobo bigint not null check (amount_kobo > 0),
  fee_kobo bigint not null check (fee_kobo >= 0),
  counterparty_name text,
  counterparty_bank text,
  counterparty_account text,
  provider_ref text not null,
  note text,
  credit_type credit_type check ((credit_type is not null) = (direction = 'credit')),
  -- A credit's amount less its active payments.
  unallocated_kobo bigint not null default 0 check (unallocated_kobo between 0 and amount_kobo),
  vendor_id uuid,
  -- The Lagos date of created_at, which for a credit is the partner's event time.
  date date not null,
  created_at timestamptz not null,
  unique (profile_id, id),
  constraint wallet_transactions_provider_ref unique (direction, provider_ref),
  foreign key (profile_id, vendor_id) references vendors (profile_id, id) on delete set null (vendor_id)
);

create index wallet_transactions_list on wallet_transactions (profile_id, date, sequence_number);
create index wallet_transactions_unallocated on wallet_transactions (profile_id, date, sequence_number)
  where unallocated_kobo > 0;
create index wallet_transactions_sender on wallet_transactions (profile_id, counterparty_name, sequence_number)
  where direction = 'credit' and unallocated_kobo < amount_kobo;
create index wallet_transactions_debits on wallet_transactions (created_at) where direction = 'debit';
create index wallet_transactions_pending on wallet_transactions (profile_id) where status = 'pending';
create index wallet_transactions_vendor on wallet_transactions (profile_id, vendor_id) where vendor_id is not null;

create type ledger_entry_type as enum ('credit', 'hold', 'refund');

create table ledger_entries (
  id bigint generated always as identity primary key,
  profile_id uuid not null,
  wallet_transaction_id uuid not null,
  entry_type ledger_entry_type not null,
  -- Negative for a hold.
  amount_kobo bigint not null check ((amount_kobo < 0) = (entry_type = 'hold')),
  balance_after_kobo bigint not null check (balance_after_kobo >= 0),
  created_at timestamptz not null,
  -- A transaction is credited, held or refunded at most once.
  unique (profile_id, wallet_transaction_id, entry_type),
  foreign key (profile_id, wallet_transaction_id) references wallet_transactions (profile_id, id)
);

create function reject_ledger_change() returns trigger language plpgsql as $$
begin
  raise exception 'ledger_entries is append-only: % is not allowed', tg_op;
end
$$;

create trigger ledger_entries_append_only before update or delete or truncate on ledger_entries
  for each statement execute function reject_ledger_change();

-- Verified partner events that match no wallet or transfer, for the operator.
create table unmatched_bank_events (
  event_key text primary key,
  event jsonb not null,
  received_at timestamptz not null
);
