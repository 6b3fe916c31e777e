create table receipts (
  profile_id uuid not null,
  payment_id uuid not null,
  -- Null when the stored PDF is out of date.
  storage_path text,
  sent_at timestamptz,
  primary key (profile_id, payment_id),
  foreign key (profile_id, payment_id) references payments (profile_id, id) on delete cascade
);
