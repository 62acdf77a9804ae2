export { PartyScreen as default } from '../../../../src/features/passes/party/party-screen';
