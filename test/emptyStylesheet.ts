// Jest loads this module in place of a stylesheet, which only the bundlers compile.
export {};
