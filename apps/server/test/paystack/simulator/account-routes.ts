import { generateCode } from './records.ts';
import { buildSuccess, sendRefusal } from './responses.ts';

export const INVALID_BVN = '22200000001';

const IDENTIFICATION_FIELDS = ['country', 'type', 'bvn', 'bank_code', 'account_number', 'first_name', 'last_name'];
const PROVIDER_NAMES = { 'wema-bank': 'Wema Bank', 'titan-paystack': 'Paystack-Titan', 'test-bank': 'Test Bank' };

export function registerAccountRoutes(server, records) {
  const { customers } = records;

  server.post('/customer', async ({ body }, reply) => {
    if (!body.email) {
      return sendRefusal(reply, 400, 'Email Address is required', 'missing_params');
    }
    const customer = [...customers.values()].find(({ email }) => email === body.email) ?? {
      ...body,
      id: records.generateId(),
      customer_code: generateCode('CUS'),
      identified: false,
      dedicated_account: null,
      metadata: 0,
    };
    customers.set(customer.customer_code, customer);
    return buildSuccess(customer);
  });

  server.get('/customer/:code', async ({ params }, reply) => {
    const customer = customers.get(params.code);
    return customer ? buildSuccess(customer) : sendRefusal(reply, 404, 'Customer not found');
  });

  server.post('/customer/:code/identification', async ({ params, body }, reply) => {
    const missingField = IDENTIFICATION_FIELDS.find((field) => !body[field]);
    if (missingField) {
      return sendRefusal(reply, 400, `${missingField} is required`, 'missing_params');
    }
    if (body.bvn === INVALID_BVN) {
      return sendRefusal(reply, 400, 'Invalid BVN');
    }
    if (customers.get(params.code).identified) {
      return sendRefusal(reply, 400, 'Customer already validated using the same credentials');
    }
    return reply.code(202).send({ status: true, message: 'Customer Identification in progress' });
  });

  server.post('/dedicated_account', async ({ body }, reply) => {
    const customer = customers.get(body.customer);
    if (!customer?.identified || !PROVIDER_NAMES[body.preferred_bank]) {
      return sendRefusal(reply, 400, 'Customer or preferred bank is not valid');
    }
    const id = records.generateId();
    customer.dedicated_account = {
      id,
      account_number: String(id),
      account_name: `MERCHANT/${customer.first_name} ${customer.last_name}`.toUpperCase(),
      bank: { name: PROVIDER_NAMES[body.preferred_bank] },
    };
    return buildSuccess(customer.dedicated_account);
  });

  server.delete('/dedicated_account/:id', async ({ params }, reply) => {
    const customer = [...customers.values()].find((row) => row.dedicated_account?.id === Number(params.id));
    if (!customer) {
      return sendRefusal(reply, 404, 'Dedicated account not found');
    }
    customer.dedicated_account = null;
    return buildSuccess({ assigned: false });
  });

  server.get('/transaction', async ({ query }) => {
    const pageSize = Number(query.perPage ?? 50);
    const offset = (Number(query.page ?? 1) - 1) * pageSize;
    const rows = records.transactions.filter((row) => row.paid_at >= query.from && row.paid_at <= query.to).reverse();
    // Unlike the webhook, the list lacks the narration.
    const page = rows.slice(offset, offset + pageSize).map((row) => ({ ...row, authorization: {} }));
    return buildSuccess(page, { total: rows.length, pageCount: Math.ceil(rows.length / pageSize) });
  });

  server.get('/balance', async () => buildSuccess([{ currency: 'NGN', balance: records.getBalanceKobo() }]));
}
