import { buildGuide, TOPIC } from './builders';

export const PHONE_E164 = '+447700900123';
export const SIGN_IN_CODE = '123456';

export function buildErrorResponse(status, code, headers = {}) {
  return { status, headers, data: { code, detail: code } };
}

function buildDocumentResponse(data, requestHeaders) {
  const etag = JSON.stringify(data);
  return requestHeaders['If-None-Match'] === etag ? { status: 304 } : { data, headers: { etag } };
}

/** The API's rules, in memory. The Playwright tests run the app against the real server. */
export class FakeServer {
  accountsByPhone = new Map();
  accountsByToken = new Map();
  suggestions = [];
  explanation = null;
  events = [];
  nextId = 1;

  constructor(guides = [buildGuide()]) {
    this.guides = guides;
  }

  getAccount(phoneE164 = PHONE_E164) {
    if (!this.accountsByPhone.has(phoneE164)) {
      const settings = { statsEnabled: true, textBoost: 'off', speechRate: 'normal' };
      const member = { id: `member-${this.nextId++}`, phoneE164, ...settings };
      this.accountsByPhone.set(phoneE164, { member, progress: {}, saved: {}, feedback: {} });
    }
    return this.accountsByPhone.get(phoneE164);
  }

  handleRequest(request) {
    const { url, headers, body } = request;
    const [, resource, slug] = url.split('/');
    const guide = this.guides.find((candidate) => candidate.slug === (slug ?? body?.guideId));
    switch (resource === 'guides' ? '/guides' : url) {
      case '/catalogue':
        return buildDocumentResponse(this.buildCatalogue(), headers);
      case '/guides':
        return guide
          ? buildDocumentResponse(guide, headers)
          : buildErrorResponse(404, 'guide_not_found');
      case '/auth/code':
        return { status: 202, data: { resendAfterSeconds: 30 } };
      case '/auth/verify':
        return this.verifyCode(body);
      case '/ask':
        return { data: { suggestions: this.suggestions } };
      case '/explain':
        return { data: { text: this.explanation } };
      case '/operator':
        return { data: { name: 'Example Ltd', contact: 'privacy@example.test' } };
      case '/events':
        this.events.push(body);
        return { status: 204 };
      default:
        return this.handleMemberRequest(request, guide);
    }
  }

  buildCatalogue() {
    const organisations = new Map(
      this.guides.map(({ organisation }) => [organisation.id, organisation]),
    );
    const guides = this.guides.map(({ steps, organisation, completionText, ...rest }) => rest);
    return { topics: [TOPIC], organisations: [...organisations.values()], guides };
  }

  verifyCode({ phoneE164, code }) {
    if (code !== SIGN_IN_CODE) {
      return buildErrorResponse(400, 'code_incorrect');
    }
    const account = this.getAccount(phoneE164);
    const token = `token-${this.nextId++}`;
    this.accountsByToken.set(token, account);
    return { data: { token, member: account.member } };
  }

  handleMemberRequest({ method, url, headers, body }, guide) {
    const [, resource, guideId] = url.split('/');
    const token = headers.Authorization?.replace('Bearer ', '');
    const account = this.accountsByToken.get(token);
    if (!account) {
      return buildErrorResponse(401, 'not_authenticated');
    }
    if (!guide && (method === 'PUT' || resource === 'feedback')) {
      return buildErrorResponse(404, 'guide_not_found');
    }
    const now = new Date().toISOString();
    switch (`${method} ${resource}`) {
      case 'GET account':
      case 'PATCH account':
        return { data: Object.assign(account.member, body) };
      case 'GET progress':
      case 'GET saved':
        return { data: Object.values(account[resource]) };
      case 'PUT progress': {
        const updatedAt = body.updatedAt < now ? body.updatedAt : now;
        if (updatedAt >= (account.progress[guideId]?.updatedAt ?? '')) {
          account.progress[guideId] = { ...body, guideId, guideTitle: guide.title, updatedAt };
        }
        return { data: account.progress[guideId] };
      }
      case 'PUT saved':
        account.saved[guideId] ??= { guideId, guideTitle: guide.title, savedAt: now };
        break;
      case 'DELETE progress':
      case 'DELETE saved':
        delete account[resource][guideId];
        break;
      case 'POST feedback':
        account.feedback[body.guideId] = body.helpful;
        break;
      case 'DELETE account':
        this.accountsByPhone.delete(account.member.phoneE164);
        this.accountsByToken.delete(token);
        break;
      case 'POST auth':
        this.accountsByToken.delete(token);
        break;
      default:
        return buildErrorResponse(404, 'not_found');
    }
    return { status: 204 };
  }
}
