import { buildGuide, TOPIC } from './builders';

export const PHONE_E164 = '+447700900123';
export const SIGN_IN_CODE = '123456';
export const MAINTENANCE_RESPONSE = { status: 200, data: '<html>Back soon</html>' };

export function buildErrorResponse(status, code, headers = {}) {
  return { status, headers, data: { code, detail: code } };
}

function buildDocumentResponse(data, requestHeaders) {
  const etag = JSON.stringify(data);
  return requestHeaders['If-None-Match'] === etag ? { status: 304 } : { data, headers: { etag } };
}

/**
 * The API in memory, without its conflict rules: the last write always wins. The server's tests
 * cover those rules, and e2e/twoDevices.spec.ts runs the app against them.
 */
export class FakeServer {
  accountsByPhone = new Map();
  accountsByToken = new Map();
  suggestions = [];
  explanation = null;
  events = [];
  nextId = 1;

  constructor(guides = [buildGuide()]) {
    this.guides = guides;
    this.everPublishedGuides = [...guides];
  }

  getAccount(phoneE164 = PHONE_E164) {
    if (!this.accountsByPhone.has(phoneE164)) {
      const settings = { statsEnabled: true, textBoost: 'off', speechRate: 'normal' };
      const member = {
        id: `member-${this.nextId++}`,
        phoneE164,
        createdAt: new Date(),
        ...settings,
      };
      this.accountsByPhone.set(phoneE164, { member, progress: {}, saved: {}, feedback: {} });
    }
    return this.accountsByPhone.get(phoneE164);
  }

  handleRequest(request) {
    const { url, headers, body } = request;
    if (url.startsWith('/guides/')) {
      const guide = this.guides.find(({ slug }) => url === `/guides/${slug}`);
      return guide
        ? buildDocumentResponse(guide, headers)
        : buildErrorResponse(404, 'guide_not_found');
    }
    switch (url) {
      case '/catalogue':
        return buildDocumentResponse(this.buildCatalogue(), headers);
      case '/auth/code':
        return { status: 202, data: { resendAfterSeconds: 30 } };
      case '/auth/verify':
        return this.verifyCode(body);
      case '/account/status': {
        const memberIds = [...this.accountsByPhone.values()].map(({ member }) => member.id);
        return { data: { isOpen: memberIds.includes(body.memberId) } };
      }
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
        return this.handleMemberRequest(request);
    }
  }

  buildCatalogue() {
    const organisations = new Map(
      this.guides.map(({ organisation }) => [organisation.id, organisation]),
    );
    const guides = this.guides.map(({ steps, organisation, ...summary }) => summary);
    return { topics: [TOPIC], organisations: [...organisations.values()], guides };
  }

  listTokens(account) {
    return [...this.accountsByToken.keys()].filter(
      (token) => this.accountsByToken.get(token) === account,
    );
  }

  serializeMember(account) {
    return { ...account.member, otherSessionCount: this.listTokens(account).length - 1 };
  }

  verifyCode({ phoneE164, code }) {
    if (code !== SIGN_IN_CODE) {
      return buildErrorResponse(400, 'code_incorrect');
    }
    const account = this.getAccount(phoneE164);
    const token = `token-${this.nextId++}`;
    this.accountsByToken.set(token, account);
    return { data: { token, member: this.serializeMember(account) } };
  }

  revokeTokens(tokens) {
    tokens.forEach((token) => this.accountsByToken.delete(token));
  }

  handleMemberRequest({ method, url, headers, body }) {
    const token = headers.Authorization?.replace('Bearer ', '');
    const account = this.accountsByToken.get(token);
    if (!account) {
      return buildErrorResponse(401, 'not_authenticated');
    }
    switch (`${method} ${url}`) {
      case 'GET /account':
      case 'PATCH /account':
        Object.assign(account.member, body);
        return { data: this.serializeMember(account) };
      case 'GET /progress':
        return { data: Object.values(account.progress) };
      case 'GET /saved':
        return { data: Object.values(account.saved) };
      case 'POST /feedback':
        account.feedback[body.guideId] = body.helpful;
        break;
      case 'DELETE /account':
        this.accountsByPhone.delete(account.member.phoneE164);
        this.revokeTokens(this.listTokens(account));
        break;
      case 'POST /auth/logout':
        this.revokeTokens([token]);
        break;
      case 'POST /auth/logout-others':
        this.revokeTokens(this.listTokens(account).filter((other) => other !== token));
        break;
      default:
        return this.handleRecordRequest(account, method, url, body);
    }
    return { status: 204 };
  }

  handleRecordRequest(account, method, url, body) {
    const [, resource, guideId] = url.split('/');
    if (method === 'DELETE') {
      delete account[resource][guideId];
      return { status: 204 };
    }
    const guide = this.everPublishedGuides.find(({ id }) => id === guideId);
    if (!guide) {
      return buildErrorResponse(404, 'guide_not_found');
    }
    const record = { guideId, guideTitle: guide.title, organisationName: guide.organisation.name };
    if (resource === 'saved') {
      account.saved[guideId] ??= { ...record, savedAt: new Date() };
      return { status: 204 };
    }
    account.progress[guideId] = { ...body, ...record };
    return { data: account.progress[guideId] };
  }
}
