from rolelane.blueprint import Blueprint

blueprint = Blueprint("jobs", __name__)
