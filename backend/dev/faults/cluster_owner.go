package main

import (
	"errors"
	"fmt"
	"os"
	"os/user"
	"strconv"
	"syscall"
)

const unprivilegedUserName = "nobody"

// transferToUnprivilegedUser changes the owner of directory, and returns the new owner.
func transferToUnprivilegedUser(directory string) (*syscall.Credential, error) {
	owner, err := user.Lookup(unprivilegedUserName)
	if err != nil {
		return nil, fmt.Errorf("look up user name=%s: %w", unprivilegedUserName, err)
	}
	userID, userErr := strconv.Atoi(owner.Uid)
	groupID, groupErr := strconv.Atoi(owner.Gid)
	if err := errors.Join(userErr, groupErr); err != nil {
		return nil, fmt.Errorf("parse IDs of user name=%s: %w", unprivilegedUserName, err)
	}
	return &syscall.Credential{Uid: uint32(userID), Gid: uint32(groupID)}, os.Chown(directory, userID, groupID)
}
