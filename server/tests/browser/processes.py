"""Signals the browser's processes, which are told apart by a command line argument."""

from contextlib import suppress

import psutil

MAIN_PROCESS_ARGUMENT = "--no-startup-window"
RENDERER_ARGUMENT = "--type=renderer"
DRIVER_ARGUMENT = "run-driver"


def signal_processes(processes, argument, signal_number):
    for process in processes:
        with suppress(psutil.NoSuchProcess):
            if argument in " ".join(process.cmdline()):
                process.send_signal(signal_number)
