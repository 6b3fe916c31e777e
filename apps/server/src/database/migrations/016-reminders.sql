-- The reminder e-mails that have been enqueued. The primary key allows one a day for an invoice.
create table reminders (
  profile_id uuid not null,
  invoice_id uuid not null,
  date date not null,
  primary key (profile_id, invoice_id, date),
  foreign key (profile_id, invoice_id) references invoices (profile_id, id) on delete cascade
);

create index profiles_reminders on profiles (id) where should_send_reminders;
