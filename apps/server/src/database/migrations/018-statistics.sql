-- A client belongs to one profile. Unless told so, the planner multiplies the two selectivities, expects a handful of
-- rows, and sorts all of a client's records to return one page.
create statistics invoices_client_owner (dependencies) on profile_id, client_id, project_id from invoices;
create statistics payments_client_owner (dependencies) on profile_id, client_id from payments;
create statistics expenses_client_owner (dependencies) on profile_id, client_id, project_id, vendor_id from expenses;
