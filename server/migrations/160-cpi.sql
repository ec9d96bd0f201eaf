-- The months that an operator imported. They add to, or replace, those that ship with the product.
create table cpi_months (
  month text primary key,
  index double precision not null,
  twelve_month_average double precision not null
);
