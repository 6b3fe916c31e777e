create type recurrence_frequency as enum ('weekly', 'monthly');
create type recurrence_status as enum ('active', 'paused', 'ended');

create table recurring_invoices (
  id uuid primary key,
  profile_id uuid not null references profiles on delete cascade,
  sequence_number bigint not null default nextval('record_sequence'),
  client_id uuid not null,
  project_id uuid,
  template jsonb not null,
  payment_term_days integer not null,
  frequency recurrence_frequency not null,
  start_date date not null,
  next_date date not null,
  should_send boolean not null,
  status recurrence_status not null default 'active',
  foreign key (profile_id, client_id) references clients (profile_id, id) on delete cascade,
  foreign key (profile_id, client_id, project_id) references projects (profile_id, client_id, id)
    on delete set null (project_id)
);
create index recurring_invoices_list on recurring_invoices (profile_id, sequence_number);
create index recurring_invoices_due on recurring_invoices (next_date) where status = 'active';
