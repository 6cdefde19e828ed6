import { key, ofUser, required, unique } from './columns';
import type { Db } from './tables';

export async function createAccountTables({ schema }: Db): Promise<void> {
  await schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('authId', 'text', required)
    .addColumn('email', 'text', unique)
    .addColumn('emailProved', 'integer', required)
    .addColumn('passwordHash', 'text')
    .addColumn('googleSubject', 'text', (column) => column.unique())
    .addColumn('displayName', 'text', required)
    .addColumn('aiConsent', 'integer', required)
    .addColumn('aiConsentAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('deletionState', 'text', required)
    .addColumn('changeCount', 'bigint', required)
    .addColumn('photoCount', 'integer', required)
    .execute();
  await schema
    .createTable('sessions')
    .addColumn('tokenHash', 'text', key)
    .addColumn('userId', 'text', ofUser)
    .addColumn('revoked', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();
  await schema
    .createTable('exportTickets')
    .addColumn('ticketHash', 'text', key)
    .addColumn('tokenHash', 'text', (column) =>
      column.notNull().references('sessions.tokenHash').onDelete('cascade'),
    )
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema.createTable('erasedTokens').addColumn('tokenHash', 'text', key).execute();
  await schema
    .createTable('resetCodes')
    .addColumn('userId', 'text', ofUser)
    .addColumn('codeHash', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .addPrimaryKeyConstraint('resetCodesKey', ['userId', 'codeHash'])
    .execute();
  await schema
    .createTable('knownDevices')
    .addColumn('userId', 'text', ofUser)
    .addColumn('deviceHash', 'text', required)
    .addPrimaryKeyConstraint('knownDevicesKey', ['userId', 'deviceHash'])
    .execute();
  await schema
    .createTable('attempts')
    .addColumn('subjectHash', 'text', required)
    .addColumn('scope', 'text', required)
    .addColumn('count', 'integer', required)
    .addColumn('resetsAt', 'bigint', required)
    .addPrimaryKeyConstraint('attemptsKey', ['subjectHash', 'scope'])
    .execute();
  await schema.createIndex('attemptsByReset').on('attempts').column('resetsAt').execute();
}
