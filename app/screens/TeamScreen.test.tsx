import { act, screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '@/dev/fakes/createFakeServices';
import { FakeApi } from '@/dev/testing/FakeApi';
import { buildOrganisation, buildUser } from '@/dev/testing/fixtures';
import { fillFields, pressButton, pressControl } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/renderApp';
import { normaliseCode } from '@/domain/accountValidation';
import type { Member } from '@/types/models';

jest.useFakeTimers();

const supervisor: Member = { ...buildUser({ role: 'supervisor' }), activeTicketCount: 0 };
const reporter: Member = {
  id: 'lee',
  email: 'lee@example.com',
  displayName: 'Lee Tran',
  role: 'reporter',
  activeTicketCount: 0,
};

let services: FakeServices;
let api: FakeApi;

function serveMembers(items: Member[]) {
  api.mock.onGet('/members').reply(200, { items, totalCount: items.length });
}

async function openTeam() {
  await renderApp({ role: 'supervisor', services, api });
  await pressButton('Team');
}

beforeEach(() => {
  services = createFakeServices();
  api = new FakeApi(services);
  serveMembers([supervisor, reporter]);
});

describe('invite code', () => {
  it('is copied to the clipboard', async () => {
    await openTeam();

    await pressButton('Copy');

    expect(services.textSharing.copyText).toHaveBeenCalledWith('K7M4QD');
  });

  it('is shared in a message that the code field accepts when pasted whole', async () => {
    await openTeam();

    await pressButton('Share');

    const [message = ''] = services.textSharing.shareText.mock.lastCall ?? [];
    expect(normaliseCode(message, 6)).toBe('K7M4QD');
  });

  it('is replaced after confirmation', async () => {
    api.mock
      .onPost('/organisation/invite-code')
      .reply(200, buildOrganisation({ inviteCode: 'W9XH3P' }));
    await openTeam();
    await pressButton('Replace invite code');

    await pressButton('Replace code');

    expect(await screen.findByText('W9XH3P')).toBeVisible();
  });
});

describe('member list', () => {
  it('loads the next page at the end of the list', async () => {
    api.mock
      .onGet('/members')
      .reply(({ params }) => [
        200,
        params.cursor
          ? { items: [reporter], totalCount: 2 }
          : { items: [supervisor], totalCount: 2, nextCursor: 'page-2' },
      ]);

    await openTeam();

    expect(await screen.findByText('Lee Tran')).toBeVisible();
  });

  it('offers to clear a search without matches', async () => {
    await openTeam();
    await pressButton('Search members');
    serveMembers([]);
    await fillFields({ 'Search name or e-mail': 'nobody' });

    await pressButton('Show everyone');

    expect(screen.getByLabelText('Search name or e-mail')).toHaveDisplayValue('');
  });

  it('lists everyone again when the search is closed', async () => {
    await openTeam();
    await pressButton('Search members');
    serveMembers([]);
    await fillFields({ 'Search name or e-mail': 'nobody' });
    await screen.findByText('No members match');
    serveMembers([reporter]);

    await pressButton('Close search');

    expect(await screen.findByText('Lee Tran')).toBeVisible();
  });

  it('retries after a failed load', async () => {
    api.mock.onGet('/members').networkError();
    await openTeam();
    await screen.findByText('Couldn’t load the members');
    serveMembers([reporter]);

    await pressButton('Retry');

    expect(await screen.findByText('Lee Tran')).toBeVisible();
  });
});

describe('member actions', () => {
  it('shows the new role after a change', async () => {
    const technician: Member = { ...reporter, role: 'technician' };
    api.mock.onPatch('/members/lee', { role: 'technician' }).reply(200, technician);
    await openTeam();
    await pressButton(/^Lee Tran/);
    serveMembers([supervisor, technician]);

    await pressControl('radio', 'Technician');

    expect(await screen.findByRole('button', { name: /^Lee Tran, Technician/ })).toBeVisible();
  });

  it('reports a failed role change', async () => {
    api.mock.onPatch('/members/lee').networkError();
    await openTeam();
    await pressButton(/^Lee Tran/);

    await pressControl('radio', 'Technician');

    expect(await screen.findByText('Role not changed. No connection')).toBeVisible();
  });

  it('shows the replaced invite code after a removal', async () => {
    api.mock.onDelete('/members/lee').reply(() => {
      serveMembers([supervisor]);
      api.organisation = buildOrganisation({ inviteCode: 'W9XH3P' });
      return [204];
    });
    await openTeam();
    await pressButton(/^Lee Tran/);
    await pressButton('Remove from team');

    await pressButton('Remove');

    expect(await screen.findByText('W9XH3P')).toBeVisible();
    expect(screen.queryByText('Lee Tran')).toBeNull();
  });

  it('shows a created reset code', async () => {
    api.mock
      .onPost('/members/lee/reset-code')
      .reply(201, { resetCode: 'K7M4QDW9', expiresAt: '2027-03-01T10:00:00Z' });
    await openTeam();
    await pressButton(/^Lee Tran/);
    await pressButton('Reset password');

    await pressButton('Create code');

    expect(await screen.findByText('K7M4QDW9')).toBeVisible();
  });

  it('offers neither a reset code nor removal for the current user', async () => {
    await openTeam();

    await pressButton(/\(you\)/);

    expect(screen.getByRole('radio', { name: 'Supervisor' })).toBeChecked();
    expect(screen.queryByRole('button', { name: /Reset password|Remove/ })).toBeNull();
  });

  it('are disabled offline', async () => {
    await openTeam();
    await pressButton(/^Lee Tran/);

    await act(async () => api.setOnline(false));

    expect(screen.getByRole('radio', { name: 'Technician' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Remove from team' })).toBeDisabled();
  });
});
