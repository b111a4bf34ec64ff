import {z} from 'zod/v3';

// The parameters that the adapter uses, from the SDK's type declarations. The
// objects are strict, because Stripe rejects an unknown parameter.

const UNSUPPORTED_COUNTRIES = ['CU', 'IR', 'KP', 'SY'];

const textSchema = z.string().min(1);
const urlSchema = z.string().url();
const positiveIntegerSchema = z.coerce.number().int().positive();
const collectorSchema = z.enum(['application', 'stripe']);

export const accountSchema = z.strictObject({
  display_name: textSchema,
  contact_email: z.string().email(),
  identity: z.strictObject({
    country: z
      .string()
      .length(2)
      .refine(
        country => !UNSUPPORTED_COUNTRIES.includes(country),
        'This country is not supported.',
      ),
  }),
  dashboard: z.enum(['express', 'full', 'none']),
  defaults: z.strictObject({
    responsibilities: z.strictObject({
      fees_collector: collectorSchema,
      losses_collector: collectorSchema,
    }),
  }),
  configuration: z.strictObject({
    merchant: z.strictObject({
      capabilities: z.strictObject({
        card_payments: z.strictObject({requested: z.literal(true)}),
      }),
    }),
  }),
  metadata: z.record(z.string()),
});

export const accountLinkSchema = z.strictObject({
  account: textSchema,
  use_case: z.strictObject({
    type: z.literal('account_onboarding'),
    account_onboarding: z.strictObject({
      return_url: urlSchema,
      refresh_url: urlSchema,
    }),
  }),
});

export const sessionSchema = z.strictObject({
  mode: z.literal('payment'),
  allowed_payment_method_types: z.array(z.literal('card')),
  adaptive_pricing: z.strictObject({enabled: z.enum(['true', 'false'])}),
  client_reference_id: textSchema.max(200),
  customer_email: z.string().email().optional(),
  line_items: z
    .array(
      z.strictObject({
        quantity: positiveIntegerSchema,
        price_data: z.strictObject({
          currency: z.string().regex(/^[a-z]{3}$/),
          unit_amount: positiveIntegerSchema,
          product_data: z.strictObject({name: textSchema}),
        }),
      }),
    )
    .nonempty(),
  payment_intent_data: z.strictObject({
    description: textSchema,
    application_fee_amount: positiveIntegerSchema.optional(),
  }),
  success_url: urlSchema,
  cancel_url: urlSchema,
});
