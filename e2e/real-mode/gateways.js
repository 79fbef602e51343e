// Usage: node gateways.js smtp|sms   A loopback gateway that prints each message on one line.
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const print = (to, message) => console.log(`to ${to}: ${message.replace(/\s+/g, ' ')}`);

const gateways = {
  smtp: () =>
    new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      async onData(stream, { envelope }, done) {
        const [, ...body] = (await text(stream)).split('\r\n\r\n');
        print(envelope.rcptTo[0].address, body.join(' '));
        done();
      },
    }).server,
  sms: () =>
    createServer((request, response) => {
      const query = Object.fromEntries(new URLSearchParams(request.url.split('?')[1]));
      print(query.to, `${query.text} (entity ${query.entity}, template ${query.template})`);
      response.end('sent');
    }),
};

const server = gateways[process.argv[2]]().listen(0, '127.0.0.1', () => {
  console.log(`listening on port ${server.address().port}.`);
});
