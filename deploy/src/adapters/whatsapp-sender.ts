import { GENERIC_TEXTS, type GenericText, type MessageSender, type OutgoingMessage } from '@vault/server';
import { type Dispatcher, request } from 'undici';
import * as z from 'zod';

const API_URL = 'https://graph.facebook.com/v25.0';

const CONFIRMATION_TEMPLATE_NAME = 'vault_code';
const TEMPLATE_NAMES: Record<GenericText, string> = {
  [GENERIC_TEXTS.reminder]: 'vault_reminder',
  [GENERIC_TEXTS.tag]: 'vault_tag',
};

/** The Cloud API's codes for downtime and for rate limits. Meta advises reading these, and not the HTTP status. */
const TRANSIENT_ERROR_CODES = [1, 2, 4, 80007, 130429, 131000, 131016, 131056, 131057, 133004];

const errorResponseSchema = z.object({ error: z.object({ code: z.number() }) });

export interface WhatsAppSettings {
  phoneNumberId: string;
  accessToken: string;
  /** The language in which the three templates were approved, such as "en_GB". */
  templateLanguage: string;
}

function selectTemplate(message: OutgoingMessage): { name: string; components?: object[] } {
  if (message.type === 'notification') return { name: TEMPLATE_NAMES[message.text] };
  // An authentication template takes the code twice: for its text, and for its copy button.
  const parameters = [{ type: 'text', text: message.code }];
  return {
    name: CONFIRMATION_TEMPLATE_NAME,
    components: [
      { type: 'body', parameters },
      { type: 'button', sub_type: 'url', index: '0', parameters },
    ],
  };
}

/** `onRefusal` receives the error code, which tells an operator whether the number or their own set-up is at fault. */
export function createWhatsAppSender(
  { phoneNumberId, accessToken, templateLanguage }: WhatsAppSettings,
  dispatcher: Dispatcher,
  onRefusal: (errorCode: number) => void,
): MessageSender {
  return {
    async sendMessage(message, jobId) {
      const response = await request(`${API_URL}/${phoneNumberId}/messages`, {
        method: 'POST',
        headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
        body: JSON.stringify({
          messaging_product: 'whatsapp',
          recipient_type: 'individual',
          to: message.to,
          type: 'template',
          template: { ...selectTemplate(message), language: { code: templateLanguage } },
          // The status webhook echoes this field.
          biz_opaque_callback_data: jobId,
        }),
        dispatcher,
      });
      const text = await response.body.text();
      if (response.statusCode === 200) return 'sent';
      if (response.statusCode >= 500) throw new Error(`The WhatsApp Cloud API returned status ${response.statusCode}`);
      const { code } = errorResponseSchema.parse(JSON.parse(text)).error;
      if (TRANSIENT_ERROR_CODES.includes(code)) throw new Error(`The WhatsApp Cloud API returned error code ${code}`);
      onRefusal(code);
      return 'refused';
    },
  };
}
