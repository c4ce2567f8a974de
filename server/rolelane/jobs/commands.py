from flask.cli import AppGroup

jobs_commands = AppGroup("jobs", help="Manage the job board.")
