package main

import (
	"fmt"
	"net"
	"strings"

	"snagline/dev/sampledata"
	"snagline/internal/account"
)

func printBanner(address net.Addr, organisation sampledata.Organisation) {
	host := address.String()
	if tcpAddress, ok := address.(*net.TCPAddr); ok && tcpAddress.IP.IsUnspecified() {
		host = fmt.Sprintf("localhost:%d", tcpAddress.Port)
	}
	fmt.Printf("\nSnagline API: http://%s\n", host)
	fmt.Printf("Test logins for %s, password %s\n", organisation.Name, sampledata.Password)

	emailsByRole := map[account.Role][]string{}
	for _, member := range organisation.Members {
		emailsByRole[member.Role] = append(emailsByRole[member.Role], member.GetEmail())
	}
	for _, role := range []account.Role{account.RoleSupervisor, account.RoleTechnician, account.RoleReporter} {
		fmt.Printf("  %-10s  %s\n", role, strings.Join(emailsByRole[role], ", "))
	}
	fmt.Println()
}
