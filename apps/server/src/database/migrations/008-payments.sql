create type payment_source as enum ('wallet_credit', 'external');

-- A payment or an adjustment is active until reversed_at is set.
create table payments (
  id uuid primary key default gen_random_uuid(),
  profile_id uuid not null references profiles on delete cascade,
  sequence_number bigint not null default nextval('record_sequence'),
  invoice_id uuid not null,
  -- The client of the invoice, which cannot change once the invoice is sent. It lets an index serve a client's payments.
  client_id uuid not null,
  source payment_source not null,
  wallet_transaction_id uuid check ((wallet_transaction_id is not null) = (source = 'wallet_credit')),
  -- In the invoice's currency. A few kobo convert to zero cents.
  amount_minor bigint not null check (amount_minor >= 0),
  amount_ngn_kobo bigint not null check (amount_ngn_kobo > 0),
  vat_ngn_kobo bigint not null default 0 check (vat_ngn_kobo between 0 and amount_ngn_kobo),
  fx_rate numeric not null,
  fx_rate_date date not null,
  is_rate_estimated boolean not null,
  received_date date not null,
  received_at timestamptz not null,
  reversed_at timestamptz,
  unique (profile_id, id),
  foreign key (profile_id, invoice_id) references invoices (profile_id, id) on delete cascade,
  foreign key (profile_id, client_id) references clients (profile_id, id),
  foreign key (profile_id, wallet_transaction_id) references wallet_transactions (profile_id, id)
);

create index payments_invoice on payments (profile_id, invoice_id);
create index payments_client on payments (profile_id, client_id, received_date, sequence_number);
create index payments_credit on payments (profile_id, wallet_transaction_id) where wallet_transaction_id is not null;
create index payments_list on payments (profile_id, received_date, sequence_number)
  include (amount_ngn_kobo, vat_ngn_kobo, is_rate_estimated) where reversed_at is null;

create type adjustment_type as enum ('withholding_tax', 'write_off');

create table adjustments (
  id uuid primary key,
  profile_id uuid not null references profiles on delete cascade,
  sequence_number bigint not null default nextval('record_sequence'),
  invoice_id uuid not null,
  adjustment_type adjustment_type not null,
  amount_minor bigint not null check (amount_minor > 0),
  amount_ngn_kobo bigint not null,
  vat_ngn_kobo bigint not null default 0 check (vat_ngn_kobo between 0 and amount_ngn_kobo),
  fx_rate numeric not null,
  fx_rate_date date not null,
  is_rate_estimated boolean not null,
  date date not null,
  has_credit_note boolean not null default false,
  -- Whether it was reversed because payments alone reached the total, rather than by the user.
  is_superseded boolean not null default false,
  reversed_at timestamptz,
  foreign key (profile_id, invoice_id) references invoices (profile_id, id) on delete cascade
);

create index adjustments_invoice on adjustments (profile_id, invoice_id);
create index adjustments_list on adjustments (profile_id, date, sequence_number) where reversed_at is null;
