declare module 'sql.js/dist/sql-wasm-inline.js' {
  export { type Database, default } from 'sql.js';
}
