-- A credit that may be the same money as a record that the user entered.
create table duplicate_questions (
  profile_id uuid not null references profiles on delete cascade,
  credit_id uuid not null,
  payment_id uuid,
  income_id uuid check ((income_id is null) <> (payment_id is null)),
  is_same_money boolean,
  primary key (profile_id, credit_id),
  foreign key (profile_id, credit_id) references wallet_transactions (profile_id, id),
  foreign key (profile_id, payment_id) references payments (profile_id, id) on delete cascade,
  foreign key (profile_id, income_id) references incomes (profile_id, id) on delete cascade
);
create index duplicate_questions_open on duplicate_questions (profile_id) where is_same_money is null;

create index payments_external_amount on payments (profile_id, amount_ngn_kobo, received_date)
  where source = 'external' and reversed_at is null;
