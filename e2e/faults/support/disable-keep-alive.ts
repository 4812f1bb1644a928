import http from 'node:http';

// A server that stalls past its keep-alive timeout resets a request on a reused connection.
http.globalAgent = new http.Agent({ keepAlive: false });
