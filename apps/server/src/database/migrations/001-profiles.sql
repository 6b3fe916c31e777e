create type currency as enum ('NGN', 'USD', 'EUR', 'GBP');

-- Orders the rows of every list. One sequence serves all tables, so a list can also merge several of them.
create sequence record_sequence;

create table profiles (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  legal_name text,
  business_name text,
  phone text,
  address text,
  tax_id text,
  registration_number text,
  default_currency currency not null default 'NGN',
  invoice_prefix text not null default 'INV',
  next_invoice_no integer not null default 1,
  tax_year integer,
  payment_instructions jsonb not null default '{}',
  own_account jsonb,
  should_send_reminders boolean not null default false,
  created_at timestamptz not null
);

-- Fixed-window counters. The subject is an e-mail address or a profile id.
create table quota_usage (
  subject text not null,
  quota_name text not null,
  used_count integer not null,
  resets_at timestamptz not null,
  primary key (subject, quota_name)
);
