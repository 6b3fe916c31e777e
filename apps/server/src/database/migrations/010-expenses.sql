create type expense_category as enum ('equipment', 'software', 'internet', 'transport', 'rent', 'professional_fees', 'other');
create type expense_source as enum ('wallet_transfer', 'external');
create type expense_status as enum ('paid', 'pending', 'needs_review');

create table expenses (
  id uuid primary key,
  profile_id uuid not null references profiles on delete cascade,
  sequence_number bigint not null default nextval('record_sequence'),
  amount_minor bigint not null check (amount_minor > 0),
  currency currency not null,
  amount_ngn_kobo bigint not null,
  fx_rate numeric not null,
  fx_rate_date date not null,
  is_rate_estimated boolean not null,
  date date not null,
  category expense_category not null,
  is_capital_asset boolean not null default false,
  -- Marks an expense that logs the wallet's fees.
  is_wallet_fee boolean not null default false,
  source expense_source not null,
  status expense_status not null,
  vendor_id uuid,
  client_id uuid,
  project_id uuid,
  wallet_transaction_id uuid unique check ((wallet_transaction_id is not null) = (source = 'wallet_transfer')),
  note text,
  unique (profile_id, id),
  foreign key (profile_id, vendor_id) references vendors (profile_id, id) on delete set null (vendor_id),
  foreign key (profile_id, client_id) references clients (profile_id, id) on delete set null (client_id),
  foreign key (profile_id, project_id) references projects (profile_id, id) on delete set null (project_id),
  foreign key (profile_id, wallet_transaction_id) references wallet_transactions (profile_id, id)
);

create index expenses_list on expenses (profile_id, date, sequence_number);
create index expenses_category on expenses (profile_id, category, date, sequence_number);
create index expenses_source on expenses (profile_id, source, date, sequence_number);
create index expenses_wallet_fee on expenses (profile_id, date) where is_wallet_fee;
create index expenses_capital on expenses (profile_id, date) where is_capital_asset;
create index expenses_unpaid on expenses (profile_id, date, sequence_number) where status <> 'paid';
create index expenses_vendor on expenses (profile_id, vendor_id, date, sequence_number) where vendor_id is not null;
create index expenses_client on expenses (profile_id, client_id, date, sequence_number) where client_id is not null;
create index expenses_project on expenses (profile_id, project_id, date, sequence_number) where project_id is not null;

create table receipt_images (
  id uuid primary key,
  profile_id uuid not null,
  sequence_number bigint not null default nextval('record_sequence'),
  expense_id uuid not null,
  storage_path text not null,
  width integer not null,
  height integer not null,
  foreign key (profile_id, expense_id) references expenses (profile_id, id) on delete cascade
);

create index receipt_images_expense on receipt_images (profile_id, expense_id);
