create table vendors (
  id uuid primary key,
  profile_id uuid not null references profiles on delete cascade,
  sequence_number bigint not null default nextval('record_sequence'),
  name text not null,
  bank_code text not null,
  bank_name text not null,
  account_number text not null,
  account_name text not null,
  email text,
  unique (profile_id, id)
);

create index vendors_list on vendors (profile_id, sequence_number);
