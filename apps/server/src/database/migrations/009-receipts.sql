create table receipts (
  profile_id uuid not null,
  payment_id uuid not null,
  storage_path text not null,
  sent_at timestamptz,
  primary key (profile_id, payment_id),
  foreign key (profile_id, payment_id) references payments (profile_id, id) on delete cascade
);
