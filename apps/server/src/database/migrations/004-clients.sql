create table clients (
  id uuid primary key,
  profile_id uuid not null references profiles on delete cascade,
  sequence_number bigint not null default nextval('record_sequence'),
  name text not null,
  email text,
  phone text,
  address text,
  is_archived boolean not null default false,
  created_at timestamptz not null,
  unique (profile_id, id)
);

create index clients_list on clients (profile_id, is_archived, sequence_number);

create type project_status as enum ('active', 'closed');

create table projects (
  id uuid primary key,
  profile_id uuid not null references profiles on delete cascade,
  sequence_number bigint not null default nextval('record_sequence'),
  client_id uuid not null,
  name text not null,
  status project_status not null default 'active',
  unique (profile_id, id),
  unique (profile_id, client_id, id),
  foreign key (profile_id, client_id) references clients (profile_id, id) on delete cascade
);

create index projects_list on projects (profile_id, sequence_number);
