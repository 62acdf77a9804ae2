import { Module } from '@nestjs/common';
import { NotificationsController } from './notifications.controller';
import { PreferencesService } from './preferences.service';
import { PushDelivery } from './push-delivery';
import { PushDispatcher } from './push-dispatcher';
import { PushTokensService } from './push-tokens.service';

@Module({
  controllers: [NotificationsController],
  providers: [PreferencesService, PushDelivery, PushDispatcher, PushTokensService],
})
export class NotificationsModule {}
