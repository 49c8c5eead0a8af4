package main

import (
	"context"
	"fmt"
	"time"

	"snagline/dev/harness"
)

// pushTimeout allows for the jobs of a killed replica, which another replica has to rescue.
const pushTimeout = 3 * time.Minute

func (v *verifier) checkPushes(ctx context.Context) error {
	var expected []harness.Push
	err := v.db.WithContext(ctx).Raw("SELECT id AS notification_id, user_id AS device_token FROM notifications").Scan(&expected).Error
	if err != nil {
		return fmt.Errorf("list notifications: %w", err)
	}
	err = harness.WaitUntil(ctx, pushTimeout, func(context.Context) (bool, error) {
		v.pushCount, v.repeatedPushCount = countPushes(v.system.deployment.FCM, expected)
		return v.pushCount == len(expected), nil
	})
	if err != nil {
		return fmt.Errorf("pushes expected=%d actual=%d: %w", len(expected), v.pushCount, err)
	}
	return nil
}

func countPushes(fcm *harness.FCMServer, pushes []harness.Push) (sentCount, repeatedCount int) {
	for _, push := range pushes {
		deliveryCount := fcm.CountDeliveries(push)
		if deliveryCount > 0 {
			sentCount++
		}
		if deliveryCount > 1 {
			repeatedCount++
		}
	}
	return sentCount, repeatedCount
}
