import { z } from 'zod';
import { defineEndpoints, NO_CONTENT } from './endpoint.ts';

export const notificationEndpoints = defineEndpoints({
  registerPushToken: {
    method: 'PUT',
    url: '/push-token',
    schema: {
      summary: "Set this session's Expo push token",
      body: z.object({
        pushToken: z.string().regex(/^Expo(nent)?PushToken\[[\w-]{1,100}\]$/, 'Expected an Expo push token'),
      }),
      response: NO_CONTENT,
    },
  },
});
