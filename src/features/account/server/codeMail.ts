import type { Lang } from '../../../shared/model/languages';
import type { Mail } from '../../../shared/server/mail';
import { CODE_LIFETIME_MINUTES as minutes } from '../model/signIn';

const WORDING: Record<Lang, { subject: string; advice: string }> = {
  en: {
    subject: 'Your NewsVocab sign-in code',
    advice: `It works once, for ${minutes} minutes. If you did not ask for it, ignore this message.`,
  },
  es: {
    subject: 'Tu código de acceso a NewsVocab',
    advice: `Sirve una sola vez, durante ${minutes} minutos. Si no lo has pedido, ignora este mensaje.`,
  },
  fr: {
    subject: 'Votre code de connexion NewsVocab',
    advice: `Il est valable une seule fois, pendant ${minutes} minutes. Si vous ne l’avez pas demandé, ignorez ce message.`,
  },
  de: {
    subject: 'Dein Anmeldecode für NewsVocab',
    advice: `Er gilt einmal und ${minutes} Minuten lang. Wenn du ihn nicht angefordert hast, ignoriere diese Nachricht.`,
  },
  pt: {
    subject: 'Seu código de acesso ao NewsVocab',
    advice: `Ele vale uma única vez, por ${minutes} minutos. Se você não o pediu, ignore esta mensagem.`,
  },
  ru: {
    subject: 'Ваш код для входа в NewsVocab',
    advice: `Код одноразовый и действует ${minutes} минут. Если вы его не запрашивали, не обращайте внимания на это письмо.`,
  },
  zh: {
    subject: '你的 NewsVocab 登录验证码',
    advice: `验证码只能使用一次，${minutes} 分钟内有效。如果不是你本人操作，请忽略这封邮件。`,
  },
  ja: {
    subject: 'NewsVocab のログインコード',
    advice: `このコードは${minutes}分間、1回だけ有効です。心当たりがない場合は、このメールを無視してください。`,
  },
  hi: {
    subject: 'आपका NewsVocab साइन-इन कोड',
    advice: `यह कोड ${minutes} मिनट तक, सिर्फ़ एक बार काम करेगा। अगर आपने इसे नहीं माँगा है, तो इस संदेश को अनदेखा करें।`,
  },
  ar: {
    subject: 'رمز الدخول إلى NewsVocab',
    advice: `يصلح الرمز مرة واحدة ولمدة ${minutes} دقائق. إن لم تطلبه فتجاهل هذه الرسالة.`,
  },
};

export function codeMail(to: string, code: string, lang: Lang): Mail {
  const { subject, advice } = WORDING[lang];
  return { to, subject, text: `${subject}:\n\n${code}\n\n${advice}\n` };
}
