// Only expo-sqlite's native module is replaced; its own JavaScript runs over sql.js.
const { operationGate } = require('../phone');

const operate = operationGate();

class NativeDatabase {
  async initAsync() {
    operate('open database');
    const { phone, SQL } = globalThis;
    phone.database ??= new SQL.Database();
    this.db = phone.database;
    // As on a new connection: an open transaction is lost, and both switches are off.
    try {
      this.db.exec('ROLLBACK');
    } catch {}
    this.db.exec('PRAGMA foreign_keys = OFF; PRAGMA secure_delete = OFF');
  }

  async closeAsync() {}

  async execAsync(sql) {
    await null;
    operate(sql);
    this.db.exec(sql);
  }

  async prepareAsync(statement, sql) {
    Object.assign(statement, { sql, prepared: this.db.prepare(sql) });
  }
}

class NativeStatement {
  async runAsync({ db }, params) {
    this.hasFailed = true;
    operate(this.sql);
    // A bound text ends at its first NUL.
    this.prepared.bind(Object.values(params).map((value) => value?.split?.('\0')[0] ?? value));
    const firstRowValues = this.prepared.step() ? this.prepared.get() : [];
    this.hasFailed = false;
    return { firstRowValues, changes: db.getRowsModified(), lastInsertRowId: 0 };
  }

  async getAllAsync() {
    const rows = [];
    while (this.prepared.step()) rows.push(this.prepared.get());
    return rows;
  }

  async stepAsync() {
    return this.prepared.step() ? this.prepared.get() : null;
  }

  async getColumnNamesAsync() {
    return this.prepared.getColumnNames();
  }

  async finalizeAsync() {
    this.prepared.free();
    // SQLite reports a failed step again here, which a browser does in these words.
    if (this.hasFailed) throw new Error('Error finalizing statement');
  }
}

module.exports = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/SQLite',
  ensureDatabasePathExistsAsync: async () => {},
};
