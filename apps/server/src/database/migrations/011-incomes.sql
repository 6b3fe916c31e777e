-- Income without an invoice.
create table incomes (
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
  client_id uuid,
  note text,
  unique (profile_id, id),
  foreign key (profile_id, client_id) references clients (profile_id, id) on delete set null (client_id)
);

create index incomes_list on incomes (profile_id, date, sequence_number);
create index incomes_client on incomes (profile_id, client_id, date, sequence_number) where client_id is not null;
