package main

import (
	"fmt"

	"snagline/dev/harness"
)

func printCounts(injector *injector, verifier *verifier) {
	harness.PrintTableHeader("Counts", "Measure", "Count")
	for _, fault := range faults {
		harness.PrintTableRow(string(fault), fmt.Sprint(injector.faultCounts[fault]))
	}
	harness.PrintTableRow("Acknowledged writes", fmt.Sprint(injector.sender.writeCount.Load()))
	harness.PrintTableRow("Retries", fmt.Sprint(injector.sender.retryCount.Load()))
	harness.PrintTableRow("Writes that committed but lost their response", fmt.Sprint(injector.sender.replayCount.Load()))
	harness.PrintTableRow("Pushes sent", fmt.Sprint(verifier.pushCount))
	harness.PrintTableRow("Pushes sent more than once", fmt.Sprint(verifier.repeatedPushCount))
}
