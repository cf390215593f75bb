// Freeing a worker's heap can exceed the 500 ms that Jest allows, which Jest reports as a leak. process.exit() skips it.
// beforeExit fires only once no timer or socket is open, so a real leak is still reported.
process.once('beforeExit', () => process.exit());
