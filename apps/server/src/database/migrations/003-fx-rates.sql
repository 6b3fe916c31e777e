create table fx_rates (
  currency currency not null check (currency <> 'USD'),
  date date not null,
  rate_per_usd numeric not null check (rate_per_usd > 0),
  -- The bundled table never overwrites an imported rate.
  is_imported boolean not null,
  primary key (currency, date)
);

create index fx_rates_list on fx_rates (date);
