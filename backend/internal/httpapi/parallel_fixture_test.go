package httpapi_test

import (
	"sync"

	"snagline/internal/server/servertest"
)

// countParallelStatuses sends requestCount requests at once and counts the responses by status.
func countParallelStatuses(requestCount int, send func(index int) *servertest.Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { statuses[index] = send(index).Status })
	}
	group.Wait()
	counts := map[int]int{}
	for _, status := range statuses {
		counts[status]++
	}
	return counts
}
