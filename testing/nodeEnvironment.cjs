const vm = require('node:vm');
const { TestEnvironment } = require('jest-environment-node');

// None of these is ever faked.
const BUILT_INS = `Array, ArrayBuffer, Boolean, Float64Array, Int8Array, Int16Array, Int32Array, JSON, Map, Math, Number,
  Object, Set, String, Symbol, Uint8Array, Uint16Array, Uint32Array`;

/** In Jest's sandbox, each read of a global is a call into Node. Bound as constants, the solvers' built-ins cost nothing. */
module.exports = class extends TestEnvironment {
  constructor(...settings) {
    super(...settings);
    vm.runInContext(`const { ${BUILT_INS} } = globalThis;`, this.context);
  }
};
