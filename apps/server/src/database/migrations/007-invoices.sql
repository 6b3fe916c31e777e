-- The status is not stored: getInvoiceStatus derives it from sent_at, voided_at, the amounts and due_date.
create table invoices (
  id uuid primary key,
  profile_id uuid not null references profiles on delete cascade,
  sequence_number bigint not null default nextval('record_sequence'),
  client_id uuid not null,
  project_id uuid,
  number text not null,
  currency currency not null,
  issue_date date not null,
  due_date date not null check (due_date >= issue_date),
  subtotal_minor bigint not null,
  discount_minor bigint not null check (discount_minor between 0 and subtotal_minor),
  vat_rate numeric not null,
  vat_minor bigint not null,
  total_minor bigint not null check (total_minor > 0 and total_minor = subtotal_minor - discount_minor + vat_minor),
  -- The sums of the active payments and adjustments.
  paid_minor bigint not null default 0 check (paid_minor >= 0),
  adjusted_minor bigint not null default 0 check (adjusted_minor >= 0),
  paid_date date,
  notes text,
  public_token text not null unique,
  payment_reference text not null,
  parties jsonb check ((parties is null) = (sent_at is null)),
  sent_at timestamptz,
  voided_at timestamptz,
  -- The latest correction of a void invoice, to which its link and payment reference lead.
  replacement_invoice_id uuid,
  -- The invoice that this one corrects, and replaces when it is sent.
  original_invoice_id uuid,
  created_at timestamptz not null,
  unique (profile_id, id),
  unique (profile_id, number),
  unique (profile_id, payment_reference),
  foreign key (profile_id, client_id) references clients (profile_id, id),
  foreign key (profile_id, client_id, project_id) references projects (profile_id, client_id, id)
    on delete set null (project_id),
  foreign key (profile_id, replacement_invoice_id) references invoices (profile_id, id)
    on delete set null (replacement_invoice_id),
  foreign key (profile_id, original_invoice_id) references invoices (profile_id, id)
    on delete set null (original_invoice_id)
);

create index invoices_list on invoices (profile_id, sequence_number);
create index invoices_client on invoices (profile_id, client_id, sequence_number);
create index invoices_project on invoices (profile_id, project_id, sequence_number) where project_id is not null;
create index invoices_replacement on invoices (profile_id, replacement_invoice_id)
  where replacement_invoice_id is not null;
create index invoices_original on invoices (profile_id, original_invoice_id) where original_invoice_id is not null;
create index invoices_draft on invoices (profile_id, sequence_number) where voided_at is null and sent_at is null;
create index invoices_void on invoices (profile_id, sequence_number) where voided_at is not null;
create index invoices_outstanding on invoices (profile_id, sequence_number)
  where voided_at is null and sent_at is not null and paid_date is null;

create index invoices_due on invoices (profile_id, due_date) include (currency, total_minor, paid_minor, adjusted_minor)
  where voided_at is null and sent_at is not null and paid_date is null;

-- Both extensions ship with PostgreSQL, and the owner of a database may create them.
create extension if not exists pg_trgm;
create extension if not exists btree_gin;
create index invoices_number_search on invoices using gin (profile_id, number gin_trgm_ops) with (fastupdate = off);

create table invoice_items (
  profile_id uuid not null,
  invoice_id uuid not null,
  item_index integer not null,
  description text not null,
  quantity numeric not null check (quantity > 0),
  unit_price_minor bigint not null check (unit_price_minor >= 0),
  primary key (profile_id, invoice_id, item_index),
  foreign key (profile_id, invoice_id) references invoices (profile_id, id) on delete cascade
);
