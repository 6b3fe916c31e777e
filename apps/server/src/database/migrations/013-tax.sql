create table tax_inputs (
  profile_id uuid not null references profiles on delete cascade,
  year integer not null,
  home_rent_kobo bigint not null default 0,
  pension_kobo bigint not null default 0,
  housing_fund_kobo bigint not null default 0,
  health_insurance_kobo bigint not null default 0,
  life_insurance_kobo bigint not null default 0,
  mortgage_interest_kobo bigint not null default 0,
  loss_brought_forward_kobo bigint not null default 0,
  employment_income_kobo bigint not null default 0,
  tax_paid_kobo bigint not null default 0,
  primary key (profile_id, year)
);
