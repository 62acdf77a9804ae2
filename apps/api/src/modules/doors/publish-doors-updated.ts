import { getRoom, getStaffRooms } from '../../common/sockets/rooms';
import type { SocketServer } from '../../common/sockets/socket-server';

export function publishDoorsUpdated(socketServer: SocketServer, estateId: string): void {
  const rooms = [getRoom('estate', estateId), ...getStaffRooms(estateId)];
  socketServer.publishEvent(rooms, 'doors.updated', {});
}
