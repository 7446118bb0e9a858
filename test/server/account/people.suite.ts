import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildRecord, insertProjectRecords } from '../../support/project-records';
import { server } from '../../support/shared-server';
import { buildInvitation, generatePassword, logIn } from './fixture';

test('a member may invite a client and nobody else', async () => {
  const { member } = await server.createStudio();
  const getStatus = async (role) =>
    (await member.request('inviteUser', buildInvitation({ role }))).status;
  assert.deepEqual(
    await Promise.all(['client', 'member', 'admin'].map(getStatus)),
    [200, 403, 403],
  );
});

test('an address that has an account cannot be invited, whatever its case', async () => {
  const { admin, member } = await server.createStudio();
  await assert.rejects(
    admin.call('inviteUser', buildInvitation({ email: member.email.toUpperCase() })),
    { status: 409, fields: { email: 'email_taken' } },
  );
});

test('resending an invitation mails a second link', async () => {
  const { admin } = await server.createStudio();
  const invitation = buildInvitation();
  await admin.call('inviteUser', invitation);
  await admin.call('resendInvitation', { id: invitation.id });
  await server.waitForJobs();
  assert.equal(server.mailbox.listMails(invitation.email).length, 2);
});

test('an active person cannot be invited again', async () => {
  const { admin, member } = await server.createStudio();
  await assert.rejects(admin.call('resendInvitation', { id: member.id }), { code: 'not_invited' });
});

test('the last active admin cannot be demoted, deactivated or deleted', async () => {
  const { admin } = await server.createStudio();
  await admin.call('inviteUser', buildInvitation({ role: 'admin' }));
  const expected = { status: 409, code: 'last_admin' };
  await assert.rejects(admin.call('updateUser', { id: admin.id, role: 'member' }), expected);
  await assert.rejects(admin.call('deactivateUser', { id: admin.id }), expected);
  await assert.rejects(admin.call('deleteAccount', { password: admin.password }), expected);
});

test('two admins who demote each other at once leave one admin', async () => {
  const { admin, member, addUser } = await server.createStudio();
  const secondAdmin = await addUser('admin');
  await Promise.all([
    admin.request('updateUser', { id: secondAdmin.id, role: 'member' }),
    secondAdmin.request('updateUser', { id: admin.id, role: 'member' }),
  ]);
  const { users } = await member.pullAll();
  assert.equal(users.filter((user) => user.role === 'admin').length, 1);
});

test('a member who becomes a client leaves teams, threads and open tasks', async () => {
  const studio = await server.createStudio();
  const { admin, member } = studio;
  const { task } = await insertProjectRecords(studio);
  await admin.call('updateTask', { id: task.id, assigneeId: member.id });
  await admin.call('updateUser', { id: member.id, role: 'client' });

  const { projects, threads, tasks } = await admin.pullAll();
  assert.ok(!JSON.stringify([projects, threads, tasks]).includes(member.id));
});

test('a reactivated person signs in again, and their old session stays ended', async () => {
  const { admin, member } = await server.createStudio();
  await admin.call('deactivateUser', { id: member.id });
  await admin.call('reactivateUser', { id: member.id });
  assert.equal((await logIn(member)).user.status, 'active');
  await assert.rejects(member.call('pullChanges'), { status: 401 });
});

test('a reactivated person who never chose a password is invited again', async () => {
  const { admin } = await server.createStudio();
  const invitation = buildInvitation();
  await admin.call('inviteUser', invitation);
  await server.mailbox.takeMail(invitation.email);
  await admin.call('deactivateUser', { id: invitation.id });

  const { records } = await admin.call('reactivateUser', { id: invitation.id });
  assert.equal(records.users[0].status, 'invited');
  assert.match((await server.mailbox.takeMail(invitation.email)).subject, /^Join/);
});

test('PATCH /me cannot change role, status, address, studio or another user', async () => {
  const { admin, client } = await server.createStudio();
  const edit = {
    id: admin.id,
    role: 'admin',
    status: 'invited',
    email: admin.email,
    studioId: admin.id,
    phone: '555',
  };
  const { body } = await client.request('updateMe', edit);
  assert.deepEqual(Object.keys(body.error.fields), ['id', 'role', 'status', 'email', 'studioId']);
});

test('deleting an account needs its password', async () => {
  const { member } = await server.createStudio();
  await assert.rejects(member.call('deleteAccount', { password: generatePassword() }), {
    fields: { password: 'wrong_password' },
  });
});

test('after a member deletes their account', async (context) => {
  const studio = await server.createStudio();
  const { admin, member } = studio;
  const records = await insertProjectRecords(studio);
  await member.call('updateMe', { phone: '555' });
  await member.call('deleteAccount', { password: member.password });
  const pulled = await admin.pullAll();

  await context.test('their contact details and password are erased', async () => {
    const { status, email, phone } = pulled.users.find((user) => user.id === member.id);
    assert.deepEqual([status, email, phone], ['deleted', null, '']);
    assert.deepEqual(
      await server.query('select from accounts where user_id = $1', [member.id]),
      [],
    );
  });

  await context.test("the studio's records stay", () => {
    assert.deepEqual(pulled.timeEntries, [records.timeEntry]);
    assert.equal(pulled.messages.length, 2);
  });

  await context.test('the account cannot be reactivated', async () => {
    await assert.rejects(admin.call('reactivateUser', { id: member.id }), {
      code: 'account_deleted',
    });
  });

  await context.test('their address can be invited anew', async () => {
    await assert.doesNotReject(admin.call('inviteUser', buildInvitation({ email: member.email })));
  });
});

test('the next invoice number can be lowered, but not to an issued number', async () => {
  const { id, admin, insertRecords } = await server.createStudio({ nextInvoiceNumber: 1_000 });
  const project = buildRecord('projects', { studioId: id });
  await insertRecords({
    projects: [project],
    invoices: [buildRecord('invoices', { projectId: project.id, status: 'sent', number: '0041' })],
  });

  await assert.rejects(admin.call('updateStudio', { nextInvoiceNumber: 41 }), {
    code: 'invoice_number_used',
  });
  await assert.doesNotReject(admin.call('updateStudio', { nextInvoiceNumber: 42 }));
});
